import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useIsShortWindow } from '@/hooks/window';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that lead out of the state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const isShortWindow = useIsShortWindow();

  return (
    <View style={[styles.container, isShortWindow && styles.compactContainer]}>
      <View style={[styles.iconFrame, isShortWindow && styles.compactIconFrame]}>
        <Icon name={icon} size={isShortWindow ? 28 : 40} />
      </View>
      <AppText role="heading" variant="heading" style={styles.centered}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} style={styles.centered}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  iconFrame: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  compactContainer: { paddingHorizontal: 0, paddingVertical: spacing.sm },
  compactIconFrame: { width: 56, height: 56, marginBottom: 0, borderRadius: radius.card },
  centered: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
});
