import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { spacing } from '@/constants/spacing';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '@/dev/demo/accounts';
import type { FakeDevice } from '@/dev/fakes/device';
import { ScrollView, StyleSheet } from 'react-native';

import { CoordinatesControl } from './CoordinatesControl';
import { OptionControl } from './OptionControl';
import { LOCATION_CONTROLS, PHONE_CONTROLS } from './controls';

export function ControlPanel({ device }: { device: FakeDevice }) {
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <ListRow
        leading={<Logo size={44} />}
        title="Aldaba preview"
        subtitle="A simulated phone. Reload the page to restart the app."
        isPadded={false}
      />
      <AppText variant="caption" selectable>
        Sign in as {DEMO_ACCOUNTS.mariana.email} (collector) or {DEMO_ACCOUNTS.carmen.email}{' '}
        (supervisor), with the password {DEMO_PASSWORD}.
      </AppText>
      <Card style={styles.card}>
        <AppText variant="label">Phone</AppText>
        {PHONE_CONTROLS.map((control) => (
          <OptionControl key={control.label} device={device} control={control} />
        ))}
      </Card>
      <Card style={styles.card}>
        <AppText variant="label">Location</AppText>
        {LOCATION_CONTROLS.map((control) => (
          <OptionControl key={control.label} device={device} control={control} />
        ))}
        <CoordinatesControl device={device} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: 440, maxHeight: '100%' },
  content: { gap: spacing.md },
  card: { gap: spacing.xs },
});
