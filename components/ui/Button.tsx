import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, tones } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const PALETTES = {
  primary: { background: colors.primary, border: colors.primary, text: colors.onPrimary },
  secondary: { background: colors.card, border: colors.border, text: colors.text },
  danger: {
    background: tones.danger.foreground,
    border: tones.danger.foreground,
    text: colors.onPrimary,
  },
  dangerSecondary: {
    background: colors.card,
    border: colors.border,
    text: tones.danger.foreground,
  },
  onPrimary: {
    background: colors.onPrimaryControl,
    border: colors.onPrimaryControl,
    text: colors.onPrimary,
  },
  text: { background: colors.transparent, border: colors.transparent, text: colors.text },
};

const DISABLED_PALETTE = {
  background: colors.track,
  border: colors.track,
  text: colors.textSecondary,
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof PALETTES;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const palette = isDisabled ? DISABLED_PALETTE : PALETTES[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: palette.background, borderColor: palette.border },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={palette.text} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={palette.text} />}
      <AppText
        variant={size === 'regular' ? 'item' : 'control'}
        color={palette.text}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  regular: { minHeight: 52, paddingHorizontal: spacing.lg },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
