import { useIsNarrowWindow } from '@/hooks/window';
import { formatMoney } from '@/lib/domain/money';

import { AppText } from './AppText';

// The length of "$9,999,999.99".
const MAX_NARROW_TITLE_LENGTH = 13;

interface LargeAmountProps {
  cents: number;
  variant: 'display' | 'title';
  color: string;
}

/** The main amount of a card, which shrinks in order to stay on one line. */
export function LargeAmount({ cents, variant, color }: LargeAmountProps) {
  const isNarrowWindow = useIsNarrowWindow();
  const text = formatMoney(cents);
  const narrowVariant = text.length > MAX_NARROW_TITLE_LENGTH ? 'heading' : 'title';

  return (
    <AppText
      variant={isNarrowWindow ? narrowVariant : variant}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </AppText>
  );
}
