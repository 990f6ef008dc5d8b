import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';

import { colors } from '@/constants/colors';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative glyph. The control that contains it carries the accessible label. */
export function Icon({ name, size = 20, color = colors.text }: IconProps) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
