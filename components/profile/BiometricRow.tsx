import { ListRow } from '@/components/ui/ListRow';
import { IconTile } from '@/components/ui/Tile';
import { useAuthStore } from '@/context/auth';
import { useBiometricLabels, useIsBiometricAvailable, useIsBiometricEnabled } from '@/hooks/auth';
import { useTranslation } from '@/hooks/translation';
import { logError } from '@/lib/device/error-log';

import { SwitchIndicator } from './SwitchIndicator';

export function BiometricRow() {
  const { t } = useTranslation();
  const { enableBiometrics, declineBiometrics } = useAuthStore();
  const labels = useBiometricLabels();
  const isAvailable = useIsBiometricAvailable();
  const isEnabled = useIsBiometricEnabled();

  const rowProps = {
    title: t('profile.biometrics.title'),
    leading: <IconTile icon="finger-print" />,
  };

  if (!isAvailable) {
    return <ListRow {...rowProps} subtitle={t('profile.biometrics.unavailable')} />;
  }

  function toggleBiometrics() {
    const change = isEnabled ? declineBiometrics() : enableBiometrics(labels);
    change.catch(logError);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isEnabled}
      subtitle={t('profile.biometrics.available')}
      trailing={<SwitchIndicator isOn={isEnabled} />}
      onPress={toggleBiometrics}
    />
  );
}
