import { SignInRequiredBanner } from '@/components/auth/SignInRequiredBanner';
import { TabNavigator } from '@/components/ui/TabNavigator';
import { useReviewListQuery } from '@/hooks/reviews';
import { useTranslation } from '@/hooks/translation';

export const unstable_settings = { anchor: 'team' };

export default function SupervisorLayout() {
  const { t } = useTranslation();
  const { data: pendingReviews } = useReviewListQuery('pending');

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
          badgeCount: pendingReviews?.totalCount,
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
