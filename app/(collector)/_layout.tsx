import { SignInRequiredBanner } from '@/components/auth/SignInRequiredBanner';
import { TabNavigator } from '@/components/ui/TabNavigator';
import { usePendingPhotoRecovery } from '@/hooks/photo-capture';
import { useTranslation } from '@/hooks/translation';

export const unstable_settings = { anchor: 'route' };

export default function CollectorLayout() {
  const { t } = useTranslation();

  usePendingPhotoRecovery();

  return (
    <TabNavigator
      banner={<SignInRequiredBanner />}
      tabs={[
        {
          name: 'route',
          title: t('navigation.tabs.route'),
          icon: 'list-outline',
          focusedIcon: 'list',
        },
        { name: 'map', title: t('navigation.tabs.map'), icon: 'map-outline', focusedIcon: 'map' },
        {
          name: 'sync',
          title: t('navigation.tabs.sync'),
          icon: 'cloud-upload-outline',
          focusedIcon: 'cloud-upload',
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
