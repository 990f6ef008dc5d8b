import { Text, type TextProps } from 'react-native';

import { colors } from '@/constants/colors';
import { MAX_FONT_SCALE, typography, type TextVariant } from '@/constants/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
}

const SECONDARY_VARIANTS: TextVariant[] = ['caption', 'label'];

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps) {
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? colors.textSecondary : colors.text;

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: color ?? defaultColor }, style]}
      {...textProps}
    />
  );
}
