import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import type { User } from '@/lib/api/generated';

import { InitialsAvatar } from './InitialsAvatar';

export function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { fullName, supervisorName, email } = user;

  return (
    <Card variant="summary">
      <View style={styles.identity}>
        <InitialsAvatar fullName={fullName} size="regular" />
        <View style={styles.text}>
          <AppText variant="heading" color={colors.onPrimary}>
            {fullName}
          </AppText>
          <AppText variant="caption" color={colors.onPrimarySecondary}>
            {supervisorName === null ? email : t('profile.supervisedBy', { name: supervisorName })}
          </AppText>
        </View>
      </View>
      <Button
        variant="onPrimary"
        size="compact"
        icon="id-card-outline"
        label={t('profile.showIdentification')}
        onPress={() => router.navigate('/identification')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
