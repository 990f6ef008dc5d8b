import { AppText } from '@/components/ui/AppText';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function ControlRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { width: 96 },
  control: { flex: 1 },
});
