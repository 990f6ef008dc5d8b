import { SignInRequiredBanner } from '@/components/auth/SignInRequiredBanner';
import { TabNavigator } from '@/components/ui/TabNavigator';
import { useTranslation } from '@/hooks/translation';

export default function SupervisorLayout() {
  const { t } = useTranslation();

  return (
    <TabNavigator
      banner={<SignInRequiredBanner />}
      tabs={[
        {
          name: 'team',
          title: t('navigation.tabs.team'),
          icon: 'people-outline',
          focusedIcon: 'people',
        },
        {
          name: 'review',
          title: t('navigation.tabs.review'),
          icon: 'flag-outline',
          focusedIcon: 'flag',
        },
        {
          name: 'profile',
          title: t('navigation.tabs.profile'),
          icon: 'person-outline',
          focusedIcon: 'person',
        },
      ]}
    />
  );
}
