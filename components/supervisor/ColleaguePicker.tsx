import { Banner } from '@/components/ui/Banner';
import { RadioRow } from '@/components/ui/RadioRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextTile } from '@/components/ui/Tile';
import { useTranslation } from '@/hooks/translation';
import type { CollectorSummary } from '@/lib/api/generated';
import { canReceiveVisit } from '@/lib/domain/reassignment';
import { getInitials } from '@/lib/domain/text';
import type { Translator } from '@/lib/i18n/translator';

interface ColleaguePickerProps {
  colleagues: CollectorSummary[];
  selectedId: string | undefined;
  onSelect: (collectorId: string) => void;
}

function formatAvailability(colleague: CollectorSummary, t: Translator['t']): string {
  if (!colleague.active) {
    return t('supervisor.collector.inactive');
  }

  const pendingText = t('supervisor.reassign.pendingCount', { count: colleague.pendingCount });

  switch (colleague.routeStatus) {
    case null:
      return t('supervisor.collector.noRoute');
    case 'assigned':
      return `${pendingText} · ${t('supervisor.reassign.notDownloaded')}`;
    case 'downloaded':
      return pendingText;
    case 'closed':
      return t('supervisor.collector.closed');
  }
}

export function ColleaguePicker({ colleagues, selectedId, onSelect }: ColleaguePickerProps) {
  const { t } = useTranslation();

  if (colleagues.length === 0) {
    return <Banner tone="info" icon="people" message={t('supervisor.reassign.noColleagues')} />;
  }

  return (
    <RowGroup role="radiogroup" aria-label={t('supervisor.reassign.colleagues')}>
      {colleagues.map((colleague) => (
        <RadioRow
          key={colleague.id}
          title={colleague.fullName}
          subtitle={formatAvailability(colleague, t)}
          leading={<TextTile text={getInitials(colleague.fullName)} />}
          isSelected={colleague.id === selectedId}
          isDisabled={!canReceiveVisit(colleague)}
          onSelect={() => onSelect(colleague.id)}
        />
      ))}
    </RowGroup>
  );
}
