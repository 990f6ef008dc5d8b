import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useGoBack } from '@/hooks/navigation';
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
  const goBack = useGoBack();

  return (
    <Screen>
      <StackHeader title={title} leaveAction="close" />
      <ScreenContent>
        <EmptyState
          icon={REASON_ICONS[reason]}
          title={t(`procedure.unavailable.${reason}.title`)}
          message={t(`procedure.unavailable.${reason}.message`)}
        >
          <Button label={t('common.back')} onPress={goBack} />
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}
