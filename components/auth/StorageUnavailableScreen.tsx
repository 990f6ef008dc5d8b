import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAuthStore } from '@/context/auth';
import { useAuthMutation } from '@/hooks/auth';
import { useTranslation } from '@/hooks/translation';

import { AuthScreen } from './AuthScreen';
import { SwitchUserButton } from './SwitchUserButton';

export function StorageUnavailableScreen() {
  const { t } = useTranslation();
  const restore = useAuthMutation(useAuthStore().restoreSession);

  return (
    <AuthScreen>
      <EmptyState
        icon="shield-outline"
        title={t('auth.storageUnavailable.title')}
        message={t('auth.storageUnavailable.message')}
      >
        <Button
          icon="refresh"
          label={t('common.retry')}
          isLoading={restore.isPending}
          onPress={() => restore.mutate()}
        />
        <SwitchUserButton />
      </EmptyState>
    </AuthScreen>
  );
}
