import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_GUTTER, spacing } from '@/constants/spacing';
import { useIsNarrowWindow } from '@/hooks/window';

import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  overline: string;
  trailing?: ReactNode;
}

/** The large header of a tab's root screen. */
export function TabHeader({ title, overline, trailing }: TabHeaderProps) {
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="caption">{overline}</AppText>
        <AppText role="heading" variant={isNarrowWindow ? 'heading' : 'title'}>
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
