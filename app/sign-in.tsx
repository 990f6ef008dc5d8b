import { StyleSheet, View } from 'react-native';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { BrandHeader } from '@/components/auth/BrandHeader';
import { LanguageToggle } from '@/components/auth/LanguageToggle';
import { SignInForm } from '@/components/auth/SignInForm';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';

export default function SignInScreen() {
  const { t } = useTranslation();

  return (
    <AuthScreen>
      <View style={styles.language}>
        <LanguageToggle />
      </View>
      <View style={styles.body}>
        <BrandHeader />
        <SignInForm />
        <AppText variant="caption" style={styles.restriction}>
          {t('auth.signIn.restriction')}
        </AppText>
      </View>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-end', minWidth: 180 },
  body: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  restriction: { textAlign: 'center' },
});
