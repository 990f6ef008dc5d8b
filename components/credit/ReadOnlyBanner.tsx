import { Banner } from '@/components/ui/Banner';
import type { ReadOnlyReason } from '@/hooks/read-only-reason';
import { useTranslation } from '@/hooks/translation';

export function ReadOnlyBanner({ reason }: { reason: ReadOnlyReason }) {
  const { t } = useTranslation();
  const message = t(reason === 'closed' ? 'route.closed' : 'credit.reassigned');

  return <Banner tone="warning" icon="lock-closed" message={message} />;
}
