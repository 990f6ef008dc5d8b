import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { LanguageToggle } from '@/components/auth/LanguageToggle';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TabHeader } from '@/components/ui/TabHeader';
import { IconTile } from '@/components/ui/Tile';
import { useServices } from '@/context/services';
import { useSession } from '@/context/session';
import { useUnsyncedWorkQuery } from '@/hooks/sync';
import { useTranslation } from '@/hooks/translation';

import { BiometricRow } from './BiometricRow';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

export function ProfileScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { system } = useServices();
  const { user } = useSession();
  const unsyncedWorkQuery = useUnsyncedWorkQuery();

  return (
    <Screen>
      <TabHeader title={t('navigation.tabs.profile')} overline={t(`profile.roles.${user.role}`)} />
      <ScreenContent>
        <ProfileCard user={user} />
        <Section title={t('auth.language')}>
          <LanguageToggle />
        </Section>
        <Section title={t('profile.security')}>
          <RowGroup>
            <BiometricRow />
            <ListRow
              title={t('profile.password.title')}
              subtitle={t('profile.password.subtitle')}
              leading={<IconTile icon="key" />}
              trailing={<Icon name="chevron-forward" />}
              onPress={() => router.navigate('/change-password')}
            />
          </RowGroup>
        </Section>
        <QueryContent query={unsyncedWorkQuery}>
          {(unsyncedWork) => <SignOutRow unsyncedWork={unsyncedWork} />}
        </QueryContent>
        <AppText variant="caption" style={styles.version}>
          {t('profile.version', { version: system.appVersion })}
        </AppText>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
