import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { IconTile } from '@/components/ui/Tile';
import { colors } from '@/constants/colors';
import { useAuthStore } from '@/context/auth';
import { useBiometricLabels, useIsBiometricAvailable, useIsBiometricEnabled } from '@/hooks/auth';
import { useTranslation } from '@/hooks/translation';
import { logError } from '@/lib/device/error-log';

/** The whole row is the switch, so the track and the thumb only show its state. */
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
      trailing={
        <View style={[styles.track, isEnabled && styles.enabledTrack]}>
          <View style={styles.thumb} />
        </View>
      }
      onPress={toggleBiometrics}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.onPrimarySecondary },
  enabledTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.card },
});
