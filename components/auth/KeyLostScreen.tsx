import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAuthStore } from '@/context/auth';
import { useAuthMutation } from '@/hooks/auth';
import { useTranslation } from '@/hooks/translation';

import { AuthErrorBanner } from './AuthErrorBanner';
import { AuthScreen } from './AuthScreen';
import { SwitchUserButton } from './SwitchUserButton';

export function KeyLostScreen() {
  const { t } = useTranslation();
  const reset = useAuthMutation(useAuthStore().resetUserData);

  return (
    <AuthScreen>
      <EmptyState
        icon="key-outline"
        title={t('auth.keyLost.title')}
        message={t('auth.keyLost.message')}
      >
        <AuthErrorBanner error={reset.error} />
        <Button
          variant="danger"
          label={t('auth.keyLost.reset')}
          isLoading={reset.isPending}
          onPress={() => reset.mutate()}
        />
        <SwitchUserButton />
      </EmptyState>
    </AuthScreen>
  );
}
