import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import type { VisitSummary } from '@/lib/db/route-view';

/** The footer of a pending visit's card. */
export function ReassignRow({ visit, onPress }: { visit: VisitSummary; onPress: () => void }) {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t('supervisor.reassign.actionNamed', { name: visit.borrower.fullName })}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name="swap-horizontal" size={18} />
      <AppText variant="control">{t('supervisor.reassign.action')}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
  },
});
