import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IdentificationCard } from '@/components/profile/IdentificationCard';
import { IdentificationDetails } from '@/components/profile/IdentificationDetails';
import { Banner } from '@/components/ui/Banner';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { spacing } from '@/constants/spacing';
import { useSession } from '@/context/session';
import { useToday } from '@/hooks/clock';
import { useTranslation } from '@/hooks/translation';

export default function IdentificationScreen() {
  const { t } = useTranslation();
  const { user, company } = useSession();
  const today = useToday();
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <StackHeader
        leaveAction="close"
        title={t('profile.identification.title')}
        subtitle={t('profile.identification.subtitle')}
      />
      <ScreenContent
        focusable
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      >
        <IdentificationCard user={user} companyName={company.name} date={today} />
        <IdentificationDetails company={company} supervisorName={user.supervisorName} />
        <Banner
          tone="info"
          icon="shield-checkmark"
          message={t('profile.identification.paymentNotice')}
        />
      </ScreenContent>
    </Screen>
  );
}
