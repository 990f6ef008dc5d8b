import { colors, shadows } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import type { FakeDevice } from '@/dev/fakes/device';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { useFonts } from 'expo-font';
import { StyleSheet, View } from 'react-native';

import { ControlPanel } from './ControlPanel';

const PHONE_SIZE = { width: 390, height: 844 };
const BEZEL_WIDTH = 8;

/** The app in a frame of phone size, beside the controls of the fake device. */
export function Simulator({ device }: { device: FakeDevice }) {
  useFonts({ Outfit_400Regular, Outfit_600SemiBold, Outfit_700Bold });

  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <iframe title="Aldaba" src={window.location.href} style={{ flex: 1, border: 0 }} />
      </View>
      <ControlPanel device={device} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    padding: spacing.lg,
    backgroundColor: colors.border,
  },
  phone: {
    width: PHONE_SIZE.width + 2 * BEZEL_WIDTH,
    height: PHONE_SIZE.height + 2 * BEZEL_WIDTH,
    maxHeight: '100%',
    borderWidth: BEZEL_WIDTH,
    borderRadius: 32,
    borderColor: colors.primary,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
});
