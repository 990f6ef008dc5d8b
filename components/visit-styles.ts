import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import type { GuaranteeKind, VisitStatus } from '@/lib/api/generated';

/** A pending visit has no glyph: its pin shows its number. */
export const VISIT_STATUS_STYLES: Record<VisitStatus, { tone: Tone; icon?: IconName }> = {
  pending: { tone: 'neutral' },
  visited: { tone: 'success', icon: 'checkmark-sharp' },
  not_located: { tone: 'danger', icon: 'close-sharp' },
  reassigned: { tone: 'neutral', icon: 'arrow-redo' },
};

export const GUARANTEE_ICONS: Record<GuaranteeKind, IconName> = {
  real_estate: 'home',
  vehicle: 'car',
  other: 'cube',
};
