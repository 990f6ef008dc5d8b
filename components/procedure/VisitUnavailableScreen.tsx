import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { UnavailableState } from '@/components/ui/UnavailableState';
import { useTranslation } from '@/hooks/translation';

const REASON_ICONS = {
  missing: 'help-circle-outline',
  missing_guarantee: 'help-circle-outline',
  closed: 'lock-closed-outline',
  reassigned: 'swap-horizontal',
} as const;

interface VisitUnavailableScreenProps {
  title: string;
  reason: keyof typeof REASON_ICONS;
}

/** Replaces a task that cannot be started for a visit. */
export function VisitUnavailableScreen({ title, reason }: VisitUnavailableScreenProps) {
  const { t } = useTranslation();

  return (
    <Screen>
      <StackHeader title={title} leaveAction="close" />
      <UnavailableState
        icon={REASON_ICONS[reason]}
        title={t(`procedure.unavailable.${reason}.title`)}
        message={t(`procedure.unavailable.${reason}.message`)}
      />
    </Screen>
  );
}
