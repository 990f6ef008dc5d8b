import { Icon, type IconName } from './Icon';

const IONICON_BY_MATERIAL_NAME: Record<string, IconName> = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
};

interface PaperIconProps {
  name: string;
  size: number;
  color?: string;
}

/** Draws the Material icons that Paper's components request as their Ionicons equivalents. */
export function PaperIcon({ name, size, color }: PaperIconProps) {
  const iconName = IONICON_BY_MATERIAL_NAME[name];

  return iconName ? <Icon name={iconName} size={size} color={color} /> : null;
}
