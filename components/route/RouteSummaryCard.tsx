import { Button } from '@/components/ui/Button';
import { useTranslation } from '@/hooks/translation';
import { useIsNarrowWindow } from '@/hooks/window';
import type { RouteView } from '@/lib/db/route-view';
import { formatMoney } from '@/lib/domain/money';

import { ProgressCard } from './ProgressCard';

interface RouteSummaryCardProps {
  view: RouteView;
  isDownloading: boolean;
  onDownload: () => void;
}

export function RouteSummaryCard({
  view: { counts, totals },
  isDownloading,
  onDownload,
}: RouteSummaryCardProps) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <ProgressCard
      counts={counts}
      stats={[
        { label: t('route.summary.promised'), value: formatMoney(totals.promisedCents) },
        { label: t('route.summary.promises'), value: String(totals.promiseCount) },
        { label: t('route.summary.agreements'), value: String(totals.agreementCount) },
      ]}
      action={
        <Button
          variant="onPrimary"
          size="compact"
          icon={isNarrowWindow ? undefined : 'download-outline'}
          label={t('route.download')}
          isLoading={isDownloading}
          onPress={onDownload}
        />
      }
    />
  );
}
