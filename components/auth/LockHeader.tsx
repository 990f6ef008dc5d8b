import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors, tones, type Tone } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import { useIsShortWindow } from '@/hooks/window';
import type { LockReason } from '@/lib/auth/auth-state';

const APPEARANCES: Record<LockReason, { icon: IconName; tone: Tone }> = {
  locked: { icon: 'lock-closed-outline', tone: 'primary' },
  expired: { icon: 'time-outline', tone: 'primary' },
  sign_in_requested: { icon: 'cloud-upload-outline', tone: 'primary' },
  disabled: { icon: 'ban-outline', tone: 'danger' },
};

export function LockHeader({ reason }: { reason: LockReason }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const { icon, tone } = APPEARANCES[reason];

  return (
    <View style={styles.header}>
      {!isShortWindow && (
        <View style={[styles.iconFrame, { backgroundColor: tones[tone].background }]}>
          <Icon name={icon} size={40} color={tones[tone].foreground} />
        </View>
      )}
      <AppText role="heading" variant={isShortWindow ? 'heading' : 'title'} style={styles.centered}>
        {t(`auth.${reason}.title`)}
      </AppText>
      <AppText color={colors.textSecondary} style={styles.centered}>
        {t(`auth.${reason}.message`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  iconFrame: { padding: 22, marginBottom: spacing.md, borderRadius: radius.sheet },
  centered: { textAlign: 'center' },
});
