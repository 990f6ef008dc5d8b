import { useLocalSearchParams } from 'expo-router';

import { AgreementContent } from '@/components/agreement/AgreementContent';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { UnavailableState } from '@/components/ui/UnavailableState';
import { useAgreementQuery } from '@/hooks/agreements';
import { useTranslation } from '@/hooks/translation';

export default function AgreementRoute() {
  const { t } = useTranslation();
  const { procedureId } = useLocalSearchParams<{ procedureId: string }>();
  const agreementQuery = useAgreementQuery(procedureId);

  const notFoundState = (
    <UnavailableState
      icon="document-text-outline"
      title={t('agreement.notFound.title')}
      message={t('agreement.notFound.message')}
    />
  );

  return (
    <Screen>
      <StackHeader title={t('agreement.title')} subtitle={agreementQuery.data?.borrowerName} />
      <QueryContent query={agreementQuery}>
        {(agreement) => (agreement ? <AgreementContent agreement={agreement} /> : notFoundState)}
      </QueryContent>
    </Screen>
  );
}
