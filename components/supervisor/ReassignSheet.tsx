import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useShowToast } from '@/components/ui/Toast';
import { colors } from '@/constants/colors';
import { useServices } from '@/context/services';
import { useIsRouteClosed } from '@/hooks/clock';
import { useReassignVisitMutation, useTeamSummaryQuery, useTeamSummaryRefresh } from '@/hooks/team';
import { useTranslation } from '@/hooks/translation';
import { ApiRequestError } from '@/lib/api/api-error';
import type { Borrower, CollectorSummary } from '@/lib/api/generated';
import type { StoredRoute } from '@/lib/db/schema';
import { splitAddress } from '@/lib/domain/address';
import { canReceiveVisit, isVisitRefusal } from '@/lib/domain/reassignment';
import { getErrorMessage } from '@/lib/i18n/error-message';
import type { Translator } from '@/lib/i18n/translator';

import { ColleaguePicker } from './ColleaguePicker';
import { ReassignNotice } from './ReassignNotice';

// A longer name would wrap the button, and the selected row already shows it.
const MAX_BUTTON_NAME_LENGTH = 22;

interface ReassignSheetProps {
  visitId: string;
  borrower: Borrower;
  route: StoredRoute;
  onClose: () => void;
}

function getConfirmLabel(recipient: CollectorSummary | undefined, t: Translator['t']): string {
  if (!recipient) {
    return t('supervisor.reassign.choose');
  }

  return recipient.fullName.length > MAX_BUTTON_NAME_LENGTH
    ? t('supervisor.reassign.action')
    : t('supervisor.reassign.confirm', { name: recipient.fullName });
}

export function ReassignSheet({ visitId, borrower, route, onClose }: ReassignSheetProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const { data: summary } = useTeamSummaryQuery(route.date);
  const refresh = useTeamSummaryRefresh(route.date);
  const isRouteClosed = useIsRouteClosed(route);
  const { mutate, error, isPending } = useReassignVisitMutation(visitId);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const colleagues = summary?.collectors.filter(({ id }) => id !== route.collectorId);
  const recipient = colleagues?.filter(canReceiveVisit).find(({ id }) => id === selectedId);
  const sheetProps = {
    title: t('supervisor.reassign.title'),
    subtitle: `${borrower.fullName}\n${splitAddress(borrower.addressText).street}`,
    onClose,
  };

  function reassignVisit({ id, fullName }: CollectorSummary): void {
    mutate(id, {
      onSuccess: () => {
        showToast('success', t('supervisor.reassign.done', { name: fullName }));
        onClose();
      },
      onError: () => haptics.playFeedback('error'),
    });
  }

  if (isRouteClosed || (error instanceof ApiRequestError && isVisitRefusal(error.code))) {
    const message = isRouteClosed ? t('apiErrors.codes.route_closed') : getErrorMessage(error, t);

    return (
      <Sheet
        {...sheetProps}
        footer={<Button label={t('supervisor.reassign.dismiss')} onPress={onClose} />}
      >
        <ErrorBanner message={message} />
      </Sheet>
    );
  }

  const footer = (
    <>
      <ReassignNotice error={error} refresh={refresh} />
      <Button
        label={getConfirmLabel(recipient, t)}
        isDisabled={!recipient}
        isLoading={isPending}
        onPress={() => recipient && reassignVisit(recipient)}
      />
    </>
  );

  return (
    <Sheet {...sheetProps} footer={footer}>
      {colleagues && (
        <ColleaguePicker
          colleagues={colleagues}
          selectedId={recipient?.id}
          onSelect={setSelectedId}
        />
      )}
      {!colleagues && !refresh.error && (
        <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
      )}
    </Sheet>
  );
}
