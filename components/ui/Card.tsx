import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, shadows } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** `summary` is the black card that heads a screen. */
  variant?: 'plain' | 'summary';
  onPress?: () => void;
}

export function Card({ variant = 'plain', onPress, style, ...viewProps }: CardProps) {
  const cardStyle = [styles.card, styles[variant], style];

  if (onPress) {
    return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  }

  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md },
  plain: { backgroundColor: colors.card, borderRadius: radius.card, boxShadow: shadows.card },
  summary: { backgroundColor: colors.primary, borderRadius: radius.summary },
});
