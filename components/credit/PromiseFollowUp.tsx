import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import { useTranslation } from '@/hooks/translation';
import { formatMoney } from '@/lib/domain/money';
import type { PromiseFollowUp, PromiseState } from '@/lib/domain/promise-follow-up';

const PROMISE_STYLES: Record<PromiseState, { tone: Tone; icon: IconName }> = {
  upcoming: { tone: 'promise', icon: 'calendar-outline' },
  due_today: { tone: 'promise', icon: 'calendar' },
  kept: { tone: 'success', icon: 'checkmark-circle' },
  partly_kept: { tone: 'warning', icon: 'pie-chart' },
  broken: { tone: 'danger', icon: 'close-circle' },
  unconfirmed: { tone: 'info', icon: 'hourglass' },
};

interface PromiseChipProps {
  followUp: PromiseFollowUp;
  /** False where the promise's date is already beside the chip. */
  shouldShowDate?: boolean;
}

export function PromiseChip({
  followUp: { state, promiseDate },
  shouldShowDate = true,
}: PromiseChipProps) {
  const { t, formatDate } = useTranslation();
  const label =
    state === 'upcoming' && shouldShowDate
      ? t('credit.promise.dueOn', { date: formatDate(promiseDate, 'dayMonth') })
      : t(`credit.promise.${state}.label`);

  return <Chip label={label} {...PROMISE_STYLES[state]} />;
}

export function PromiseBanner({ followUp }: { followUp: PromiseFollowUp }) {
  const { t, formatDate } = useTranslation();
  const { state, promiseCents, promiseDate, paidCents } = followUp;
  const values = {
    amount: formatMoney(promiseCents),
    paid: formatMoney(paidCents),
    date: formatDate(promiseDate, 'dayMonth'),
  };
  const sentences = [t(`credit.promise.${state}.message`, values)];

  if (paidCents > 0 && (state === 'upcoming' || state === 'due_today')) {
    sentences.push(t('credit.promise.paidSoFar', values));
  }

  return <Banner message={sentences.join(' ')} {...PROMISE_STYLES[state]} />;
}
