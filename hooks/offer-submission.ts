import { useState } from 'react';

import { useShowToast } from '@/components/ui/Toast';
import { useServices } from '@/context/services';
import type { OfferFields } from '@/lib/domain/offers';
import type { ProcedureFields } from '@/lib/domain/procedure-form';

import type { LiveLocation } from './live-location';
import { useSaveProcedureMutation } from './procedures';
import { useTranslation } from './translation';

const CONTACT_FIELDS: ProcedureFields = {
  outcome: 'contact',
  contactPerson: null,
  notes: '',
  promiseCents: null,
  promiseDate: null,
};

interface SubmissionOptions {
  visitId: string;
  location: LiveLocation;
  onSaved: (procedureId: string, offer: OfferFields) => void;
}

/** Saves an offer with its `contact` procedure. */
export function useOfferSubmission({ visitId, location, onSaved }: SubmissionOptions) {
  const { random } = useServices();
  const { t } = useTranslation();
  const showToast = useShowToast();
  const saveMutation = useSaveProcedureMutation(location);

  // Every attempt has the same ids, so a double tap stores one offer.
  const [procedureId] = useState(() => random.createUuid());
  const [offerId] = useState(() => random.createUuid());

  function submitOffer(offer: OfferFields): void {
    saveMutation.mutate(
      {
        id: procedureId,
        visitId,
        createdAtMs: Date.now(),
        fields: CONTACT_FIELDS,
        offer: { ...offer, id: offerId },
      },
      {
        onSuccess({ hasFix }) {
          showToast('success', t(hasFix ? 'offer.saved' : 'offer.savedWithoutGps'));
          onSaved(procedureId, offer);
        },
      },
    );
  }

  return { isSaving: saveMutation.isPending || saveMutation.isSuccess, submitOffer };
}
