import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { TextTile } from '@/components/ui/Tile';
import { useAuthStore } from '@/context/auth';
import { useSession } from '@/context/session';
import { useAuthMutation, useIsBiometricEnabled } from '@/hooks/auth';
import { useTranslation } from '@/hooks/translation';
import type { LockReason } from '@/lib/auth/auth-state';
import { SignInError } from '@/lib/auth/sign-in-error';
import { getInitials } from '@/lib/domain/text';

import { AuthCard } from './AuthCard';
import { AuthErrorBanner } from './AuthErrorBanner';
import { AuthScreen } from './AuthScreen';
import { BiometricUnlockButton } from './BiometricUnlockButton';
import { LockHeader } from './LockHeader';
import { PasswordField } from './PasswordField';
import { SwitchUserButton } from './SwitchUserButton';

/** Asks the signed-in user for their password. */
export function LockScreen({ reason }: { reason: LockReason }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { unlockWithPassword, cancelSignInRequest } = useAuthStore();
  const unlock = useAuthMutation(unlockWithPassword);
  const isBiometricEnabled = useIsBiometricEnabled();
  const [password, setPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const isWrongPassword =
    unlock.error instanceof SignInError && unlock.error.code === 'wrong_credentials';

  function getFieldError(): string | undefined {
    if (isSubmitted && password === '') {
      return t('auth.passwordRequired');
    }

    return isWrongPassword ? t('auth.errors.wrong_password') : undefined;
  }

  function handleSubmit() {
    setIsSubmitted(true);

    if (password !== '' && !unlock.isPending) {
      unlock.mutate(password);
    }
  }

  return (
    <AuthScreen>
      <LockHeader reason={reason} />
      <AuthCard>
        <ListRow
          isPadded={false}
          leading={<TextTile text={getInitials(user.fullName)} tone="primary" />}
          title={user.fullName}
          subtitle={user.email}
        />
        <PasswordField
          label={t('auth.password')}
          value={password}
          error={getFieldError()}
          returnKeyType="go"
          onChangeText={setPassword}
          onSubmitEditing={handleSubmit}
        />
        {!isWrongPassword && <AuthErrorBanner error={unlock.error} />}
        <Button
          label={t(`auth.${reason}.submit`)}
          isLoading={unlock.isPending}
          onPress={handleSubmit}
        />
        {reason === 'locked' && isBiometricEnabled && <BiometricUnlockButton />}
      </AuthCard>
      {reason === 'sign_in_requested' ? (
        <Button
          variant="text"
          size="compact"
          label={t('common.cancel')}
          onPress={cancelSignInRequest}
        />
      ) : (
        <SwitchUserButton isDisabled={unlock.isPending} />
      )}
    </AuthScreen>
  );
}
