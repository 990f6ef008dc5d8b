import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radius } from '@/constants/spacing';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outlined: colors.text,
  plain: colors.text,
  filled: colors.onPrimary,
  onPrimary: colors.onPrimary,
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, variant = 'outlined', style }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, styles[variant], style]}>
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  outlined: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
  filled: { backgroundColor: colors.primary },
  onPrimary: { backgroundColor: colors.onPrimaryControl },
  plain: { backgroundColor: colors.transparent },
});
