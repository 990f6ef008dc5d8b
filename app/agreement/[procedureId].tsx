import { useLocalSearchParams } from 'expo-router';

import { AgreementContent } from '@/components/agreement/AgreementContent';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useAgreementQuery } from '@/hooks/agreements';
import { useGoBack } from '@/hooks/navigation';
import { useTranslation } from '@/hooks/translation';

export default function AgreementRoute() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { procedureId } = useLocalSearchParams<{ procedureId: string }>();
  const agreementQuery = useAgreementQuery(procedureId);

  const notFoundState = (
    <EmptyState
      icon="document-text-outline"
      title={t('agreement.notFound.title')}
      message={t('agreement.notFound.message')}
    >
      <Button label={t('common.back')} onPress={goBack} />
    </EmptyState>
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
