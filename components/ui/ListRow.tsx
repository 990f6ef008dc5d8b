import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ListRowProps extends Omit<ViewProps, 'children'> {
  title: string;
  titleColor?: string;
  subtitle?: string;
  subtitleColor?: string;
  /** Limits the title and the subtitle, each on its own. */
  numberOfLines?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** False for a row that heads a card, which has its own padding. */
  isPadded?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor,
  numberOfLines,
  leading,
  trailing,
  isPadded = true,
  onPress,
  style,
  ...viewProps
}: ListRowProps) {
  const rowStyle = [styles.row, isPadded && styles.padded, style];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="item" color={titleColor} numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={subtitleColor} numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={rowStyle} {...viewProps}>
        {content}
      </Touchable>
    );
  }

  return (
    <View style={rowStyle} {...viewProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  padded: { paddingVertical: spacing.md },
  text: { flex: 1 },
});
