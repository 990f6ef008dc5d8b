import { useEffect, useEffectEvent } from 'react';

import { Button } from '@/components/ui/Button';
import { useAuthStore } from '@/context/auth';
import { useBiometricLabels } from '@/hooks/auth';
import { useTranslation } from '@/hooks/translation';
import { logError } from '@/lib/device/error-log';

/** Opens the system prompt once when it mounts, and again on each press. */
export function BiometricUnlockButton() {
  const { t } = useTranslation();
  const { unlockWithBiometrics } = useAuthStore();
  const labels = useBiometricLabels();

  function openPrompt() {
    unlockWithBiometrics(labels).catch(logError);
  }

  const handleMount = useEffectEvent(openPrompt);
  useEffect(() => handleMount(), []);

  return (
    <Button
      variant="secondary"
      icon="finger-print"
      label={t('auth.biometrics.unlock')}
      onPress={openPrompt}
    />
  );
}
