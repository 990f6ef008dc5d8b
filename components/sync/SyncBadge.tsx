import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, tones } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/spacing';
import { useUnsyncedWorkQuery } from '@/hooks/sync';
import { useTranslation } from '@/hooks/translation';
import { useIsNarrowWindow } from '@/hooks/window';

/** Shows the number of unsynced items and opens the Sync Queue. A narrow window omits the words. */
export function SyncBadge() {
  const { t } = useTranslation();
  const router = useRouter();
  const isNarrowWindow = useIsNarrowWindow();
  const work = useUnsyncedWorkQuery().data;

  if (!work) {
    return null;
  }

  const isUpToDate = work.itemCount === 0;
  const label = isUpToDate
    ? t('sync.badge.upToDate')
    : t('sync.badge.pending', { count: work.itemCount });
  const color = isUpToDate ? colors.text : tones.warning.foreground;

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('sync.badge.hint')}
      onPress={() => router.navigate('/sync')}
      style={[styles.badge, !isUpToDate && styles.pending]}
    >
      <Icon name={isUpToDate ? 'cloud-done-outline' : 'cloud-upload-outline'} color={color} />
      {!(isNarrowWindow && isUpToDate) && (
        <AppText variant="control" color={color}>
          {isNarrowWindow ? work.itemCount : label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  pending: { backgroundColor: tones.warning.background, borderColor: tones.warning.background },
});
