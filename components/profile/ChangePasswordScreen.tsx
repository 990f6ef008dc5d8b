import { useRef, useState } from 'react';
import type { TextInputInstance } from 'react-native';

import { PasswordField } from '@/components/auth/PasswordField';
import { SignInRequiredBanner } from '@/components/auth/SignInRequiredBanner';
import { AppText } from '@/components/ui/AppText';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { StackHeader } from '@/components/ui/StackHeader';
import { useShowToast } from '@/components/ui/Toast';
import { useAuthStore } from '@/context/auth';
import { useAuthMutation } from '@/hooks/auth';
import { useGoBack } from '@/hooks/navigation';
import { useTranslation } from '@/hooks/translation';
import {
  PASSWORD_LENGTH_RANGE,
  validatePasswordChange,
  type PasswordChangeValues,
} from '@/lib/auth/form-validation';
import { getErrorMessage } from '@/lib/i18n/error-message';

const EMPTY_VALUES: PasswordChangeValues = {
  currentPassword: '',
  newPassword: '',
  confirmation: '',
};

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const changePassword = useAuthMutation(useAuthStore().changePassword);
  const newPasswordRef = useRef<TextInputInstance>(null);
  const confirmationRef = useRef<TextInputInstance>(null);
  const [values, setValues] = useState(EMPTY_VALUES);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const errors = validatePasswordChange(values);

  function getFieldProps(name: keyof PasswordChangeValues) {
    const errorCode = isSubmitted ? errors[name] : undefined;

    return {
      label: t(`profile.password.${name}`),
      value: values[name],
      error: errorCode && t(`profile.password.errors.${errorCode}`, PASSWORD_LENGTH_RANGE),
      onChangeText: (text: string) => setValues((current) => ({ ...current, [name]: text })),
    };
  }

  function handleSuccess() {
    showToast('success', t('profile.password.saved'));
    goBack();
  }

  function handleSubmit() {
    setIsSubmitted(true);

    if (Object.keys(errors).length === 0 && !changePassword.isPending) {
      const { currentPassword, newPassword } = values;
      changePassword.mutate({ currentPassword, newPassword }, { onSuccess: handleSuccess });
    }
  }

  return (
    <Screen>
      <StackHeader title={t('profile.password.title')} subtitle={t('profile.password.subtitle')} />
      <ScreenContent>
        <PasswordField
          {...getFieldProps('currentPassword')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => newPasswordRef.current?.focus()}
        />
        <PasswordField
          {...getFieldProps('newPassword')}
          ref={newPasswordRef}
          autoComplete="new-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => confirmationRef.current?.focus()}
        />
        <PasswordField
          {...getFieldProps('confirmation')}
          ref={confirmationRef}
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={handleSubmit}
        />
        <AppText variant="caption">{t('profile.password.hint', PASSWORD_LENGTH_RANGE)}</AppText>
      </ScreenContent>
      <SignInRequiredBanner />
      <ScreenFooter>
        {changePassword.error && <ErrorBanner message={getErrorMessage(changePassword.error, t)} />}
        <Button
          label={t('profile.password.submit')}
          isLoading={changePassword.isPending}
          onPress={handleSubmit}
        />
      </ScreenFooter>
    </Screen>
  );
}
