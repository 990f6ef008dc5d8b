import { useRef, useState } from 'react';
import { View, type TextInputInstance } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { colors } from '@/constants/colors';
import { useAuthStore } from '@/context/auth';
import { useAuthMutation } from '@/hooks/auth';
import { useTranslation } from '@/hooks/translation';
import { isValidEmail } from '@/lib/auth/form-validation';

import { AuthCard } from './AuthCard';
import { AuthErrorBanner } from './AuthErrorBanner';
import { PasswordField } from './PasswordField';

export function SignInForm() {
  const { t } = useTranslation();
  const signIn = useAuthMutation(useAuthStore().signIn);
  const passwordRef = useRef<TextInputInstance>(null);
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const emailError = isValidEmail(email.trim()) ? undefined : t('auth.emailInvalid');
  const passwordError = password === '' ? t('auth.passwordRequired') : undefined;

  function handleSubmit() {
    setIsSubmitted(true);

    if (!emailError && !passwordError && !signIn.isPending) {
      signIn.mutate({ email: email.trim(), password });
    }
  }

  return (
    <AuthCard>
      <View>
        <AppText role="heading" variant="heading">
          {t('auth.signIn.title')}
        </AppText>
        <AppText color={colors.textSecondary}>{t('auth.signIn.message')}</AppText>
      </View>
      <TextField
        label={t('auth.email')}
        value={email}
        error={isSubmitted ? emailError : undefined}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={setEmail}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        ref={passwordRef}
        label={t('auth.password')}
        value={password}
        error={isSubmitted ? passwordError : undefined}
        returnKeyType="go"
        onChangeText={setPassword}
        onSubmitEditing={handleSubmit}
      />
      <AuthErrorBanner error={signIn.error} />
      <Button label={t('auth.signIn.submit')} isLoading={signIn.isPending} onPress={handleSubmit} />
    </AuthCard>
  );
}
