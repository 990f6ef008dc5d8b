import { Button } from '@/components/ui/Button';
import { useAuthStore } from '@/context/auth';
import { useAuthMutation } from '@/hooks/auth';
import { useTranslation } from '@/hooks/translation';

import { AuthErrorBanner } from './AuthErrorBanner';

export function SwitchUserButton({ isDisabled }: { isDisabled?: boolean }) {
  const { t } = useTranslation();
  const switchUser = useAuthMutation(useAuthStore().switchUser);

  return (
    <>
      <AuthErrorBanner error={switchUser.error} />
      <Button
        variant="text"
        size="compact"
        label={t('auth.switchUser')}
        isDisabled={isDisabled}
        isLoading={switchUser.isPending}
        onPress={() => switchUser.mutate()}
      />
    </>
  );
}
