import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import { useIsShortWindow } from '@/hooks/window';
import type { User } from '@/lib/api/generated';

import { InitialsAvatar } from './InitialsAvatar';

interface IdentificationCardProps {
  user: User;
  companyName: string | null;
  date: string;
}

export function IdentificationCard({ user, companyName, date }: IdentificationCardProps) {
  const { t, formatDate } = useTranslation();
  const isShortWindow = useIsShortWindow();

  return (
    <Card variant="summary">
      <View style={styles.company}>
        <AppText variant="label" color={colors.onPrimarySecondary} style={styles.centered}>
          {t('profile.identification.heading')}
        </AppText>
        {companyName !== null && (
          <AppText variant="item" color={colors.onPrimary} style={styles.centered}>
            {companyName}
          </AppText>
        )}
      </View>
      <Divider color={colors.onPrimaryControl} />
      <View style={styles.holder}>
        {!isShortWindow && <InitialsAvatar fullName={user.fullName} size="large" />}
        <View style={styles.name}>
          <AppText variant="title" color={colors.onPrimary} style={styles.centered}>
            {user.fullName}
          </AppText>
          <AppText color={colors.onPrimarySecondary} style={styles.centered}>
            {t(`profile.roles.${user.role}`)}
          </AppText>
        </View>
        <Chip tone="onPrimary" icon="calendar-outline" label={formatDate(date, 'long')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  company: { alignSelf: 'center', maxWidth: 280, gap: spacing.xs },
  holder: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  name: { alignSelf: 'stretch' },
  centered: { textAlign: 'center' },
});
