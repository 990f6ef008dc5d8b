import type { IconName } from '@/components/ui/Icon';
import type { ProductKind } from '@/lib/api/generated';

export const PRODUCT_ICONS: Record<ProductKind, IconName> = {
  payment_plan: 'calendar-number',
  restructure: 'git-compare',
  settlement_discount: 'pricetag',
};
