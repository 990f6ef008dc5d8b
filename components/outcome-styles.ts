import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import type { ProcedureOutcome } from '@/lib/api/generated';

export const OUTCOME_STYLES: Record<ProcedureOutcome, { icon: IconName; tone: Tone }> = {
  contact: { icon: 'chatbubbles', tone: 'info' },
  promise: { icon: 'calendar', tone: 'promise' },
  absent: { icon: 'notifications-off', tone: 'warning' },
  refused: { icon: 'hand-left', tone: 'danger' },
  wrong_address: { icon: 'trail-sign', tone: 'danger' },
  paid_claimed: { icon: 'receipt', tone: 'success' },
};
