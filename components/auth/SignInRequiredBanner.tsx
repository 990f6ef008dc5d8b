import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { tones } from '@/constants/colors';
import { useAuthStore } from '@/context/auth';
import { useAuthState } from '@/hooks/auth';
import { useTranslation } from '@/hooks/translation';

/** Shown while the user works without a token, after an offline sign-in. */
export function SignInRequiredBanner() {
  const { t } = useTranslation();
  const { requestSignIn } = useAuthStore();
  const isTokenMissing = useAuthState((state) => state.credentials?.token === null);

  if (!isTokenMissing) {
    return null;
  }

  return (
    <View style={styles.container}>
      <Banner
        tone="warning"
        icon="pause-circle"
        message={t('auth.signInRequired.message')}
        action={{ label: t('auth.signInRequired.action'), onPress: requestSignIn }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: tones.warning.background },
});
