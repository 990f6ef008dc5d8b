import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAuthStore } from '@/context/auth';
import { useBiometricLabels } from '@/hooks/auth';
import { useTranslation } from '@/hooks/translation';
import { logError } from '@/lib/device/error-log';

import { AuthScreen } from './AuthScreen';

export function BiometricOfferScreen() {
  const { t } = useTranslation();
  const { enableBiometrics, declineBiometrics } = useAuthStore();
  const labels = useBiometricLabels();

  return (
    <AuthScreen>
      <EmptyState
        icon="finger-print"
        title={t('auth.biometrics.offerTitle')}
        message={t('auth.biometrics.offerMessage')}
      >
        <Button
          label={t('auth.biometrics.accept')}
          onPress={() => enableBiometrics(labels).catch(logError)}
        />
        <Button
          variant="text"
          label={t('auth.biometrics.decline')}
          onPress={() => declineBiometrics().catch(logError)}
        />
      </EmptyState>
    </AuthScreen>
  );
}
