import { useState } from 'react';

import { DownloadedContent } from '@/components/supervisor/DownloadedContent';
import { TeamBoard } from '@/components/supervisor/TeamBoard';
import { Button } from '@/components/ui/Button';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useToday } from '@/hooks/clock';
import { useTeamSummaryQuery, useTeamSummaryRefresh } from '@/hooks/team';
import { useTranslation } from '@/hooks/translation';
import { capitalizeFirstLetter } from '@/lib/domain/text';

export default function TeamScreen() {
  const { t, formatDate } = useTranslation();
  const today = useToday();
  // Null follows the current date past midnight.
  const [earlierDate, setEarlierDate] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const date = earlierDate ?? today;
  const summaryQuery = useTeamSummaryQuery(date);
  const refresh = useTeamSummaryRefresh(date);

  function selectDate(selectedDate: string): void {
    setEarlierDate(selectedDate === today ? null : selectedDate);
    setIsPickerOpen(false);
  }

  const dateControls = (
    <>
      {earlierDate !== null && (
        <Button
          variant="secondary"
          size="compact"
          label={t('common.today')}
          onPress={() => selectDate(today)}
        />
      )}
      <IconButton
        icon="calendar-outline"
        variant={earlierDate === null ? 'outlined' : 'filled'}
        label={t('supervisor.team.chooseDate')}
        onPress={() => setIsPickerOpen(true)}
      />
    </>
  );

  return (
    <Screen>
      <TabHeader
        title={t('supervisor.team.title')}
        overline={capitalizeFirstLetter(formatDate(date, 'weekdayLong'))}
        trailing={dateControls}
      />
      <DownloadedContent query={summaryQuery} refresh={refresh}>
        {(summary) => <TeamBoard summary={summary} refresh={refresh} />}
      </DownloadedContent>
      {isPickerOpen && (
        <DatePickerSheet
          title={t('supervisor.team.chooseDate')}
          value={date}
          maxDate={today}
          onSelect={selectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
