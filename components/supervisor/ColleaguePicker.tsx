import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { TextTile } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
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
      {colleagues.map((colleague) => {
        const isSelected = colleague.id === selectedId;
        const isAvailable = canReceiveVisit(colleague);

        return (
          <Touchable
            key={colleague.id}
            role="radio"
            aria-checked={isSelected}
            disabled={!isAvailable}
            onPress={() => onSelect(colleague.id)}
          >
            <ListRow
              title={colleague.fullName}
              titleColor={isAvailable ? colors.text : colors.textSecondary}
              subtitle={formatAvailability(colleague, t)}
              leading={<TextTile text={getInitials(colleague.fullName)} />}
              trailing={isAvailable && <SelectionMark isSelected={isSelected} />}
            />
          </Touchable>
        );
      })}
    </RowGroup>
  );
}
