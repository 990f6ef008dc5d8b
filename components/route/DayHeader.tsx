import { SyncBadge } from '@/components/sync/SyncBadge';
import { TabHeader } from '@/components/ui/TabHeader';
import { useTranslation } from '@/hooks/translation';
import { capitalizeFirstLetter } from '@/lib/domain/text';

export function DayHeader({ title, date }: { title: string; date: string }) {
  const { formatDate } = useTranslation();
  const dateText = capitalizeFirstLetter(formatDate(date, 'weekdayLong'));

  return <TabHeader title={title} overline={dateText} trailing={<SyncBadge />} />;
}
