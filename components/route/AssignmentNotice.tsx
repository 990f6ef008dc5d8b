import { Banner } from '@/components/ui/Banner';
import { useDismissRouteNoticeMutation } from '@/hooks/routes';
import { useTranslation } from '@/hooks/translation';
import type { RouteView } from '@/lib/db/route-view';

const NOTICE_KINDS = ['reassigned', 'received'] as const;

/** Tells the collector which visits left or joined the route, until they dismiss it. */
export function AssignmentNotice({ view }: { view: RouteView }) {
  const { t } = useTranslation();
  const dismissal = useDismissRouteNoticeMutation();

  const sentences = NOTICE_KINDS.flatMap((kind) => {
    const visits = view.visits.filter(({ notice }) => notice === kind);
    const name = visits[0]?.borrower.fullName;

    return name === undefined ? [] : t(`route.notice.${kind}`, { count: visits.length, name });
  });

  if (sentences.length === 0) {
    return null;
  }

  return (
    <Banner
      tone="info"
      icon="swap-horizontal"
      message={sentences.join(' ')}
      action={{ label: t('route.notice.dismiss'), onPress: () => dismissal.mutate(view.route.id) }}
    />
  );
}
