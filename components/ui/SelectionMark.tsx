import { colors } from '@/constants/colors';

import { Icon } from './Icon';

/** The mark of a radio row. The row carries the role and the checked state. */
export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  if (isSelected) {
    return <Icon name="checkmark-circle" size={26} color={colors.primary} />;
  }

  return <Icon name="ellipse-outline" size={26} color={colors.textSecondary} />;
}
