import { colors } from '@/constants/colors';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { IconTile } from './Tile';

interface SummaryHeadingProps {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** The first row of a summary card. */
export function SummaryHeading({ icon, title, subtitle }: SummaryHeadingProps) {
  return (
    <ListRow
      isPadded={false}
      title={title}
      titleColor={colors.onPrimary}
      subtitle={subtitle}
      subtitleColor={colors.onPrimarySecondary}
      leading={<IconTile icon={icon} tone="onPrimary" />}
    />
  );
}
