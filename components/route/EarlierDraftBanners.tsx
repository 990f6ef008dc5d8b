import { Banner } from '@/components/ui/Banner';
import { useToday } from '@/hooks/clock';
import { useEarlierDraftsQuery } from '@/hooks/drafts';
import { useOpenVisit } from '@/hooks/open-visit';
import { useTranslation } from '@/hooks/translation';

/** The only way to a draft whose visit is no longer in the list. */
export function EarlierDraftBanners() {
  const { t, formatDate } = useTranslation();
  const openVisit = useOpenVisit();
  const { data: drafts = [] } = useEarlierDraftsQuery(useToday());

  return drafts.map(({ visitId, routeDate, borrowerName }) => (
    <Banner
      key={visitId}
      tone="info"
      icon="create"
      message={t('route.earlierDraft.message', {
        name: borrowerName,
        date: formatDate(routeDate, 'dayMonth'),
      })}
      action={{ label: t('route.earlierDraft.open'), onPress: () => openVisit(visitId) }}
    />
  ));
}
