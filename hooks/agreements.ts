import { useMutation, useQuery } from '@tanstack/react-query';

import { useShowToast } from '@/components/ui/Toast';
import { useServices } from '@/context/services';
import { useSession } from '@/context/session';
import { buildAgreementDocument } from '@/lib/agreement/document';
import { getAgreement, type Agreement } from '@/lib/db/agreements';
import { createQueryKey } from '@/lib/db/query-client';
import { logError } from '@/lib/device/error-log';

import { useTranslation } from './translation';

export function useAgreementQuery(procedureId: string) {
  const { database } = useSession();

  return useQuery({
    queryKey: createQueryKey('credits', 'agreement', procedureId),
    queryFn: () => getAgreement(database, procedureId),
  });
}

export function useAgreementDocumentMutation(agreement: Agreement, action: 'share' | 'print') {
  const { company } = useSession();
  const { documents } = useServices();
  const { t } = useTranslation();
  const showToast = useShowToast();

  return useMutation({
    mutationFn() {
      const pdf = buildAgreementDocument(agreement, company);

      return action === 'share' ? documents.sharePdf(pdf) : documents.printHtml(pdf.html);
    },
    onError(error) {
      logError(error);
      showToast('error', t('agreement.documentError'));
    },
  });
}
