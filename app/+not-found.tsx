import { useRouter } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { useTranslation } from '@/hooks/translation';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          icon="compass-outline"
          title={t('navigation.notFound.title')}
          message={t('navigation.notFound.message')}
        >
          <Button label={t('navigation.notFound.goHome')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}
