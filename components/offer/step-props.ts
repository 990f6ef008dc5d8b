import type { ReactNode } from 'react';

import type { CreditDetail } from '@/lib/db/credits';
import type { OfferFields } from '@/lib/domain/offers';

/** What both steps of an offer receive, since either can save it. */
export interface StepProps {
  detail: CreditDetail;
  warnings: ReactNode;
  isSaving: boolean;
  onSave: (offer: OfferFields) => void;
}
