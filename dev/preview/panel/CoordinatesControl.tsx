import { colors, tones } from '@/constants/colors';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/spacing';
import { typography } from '@/constants/typography';
import type { FakeDevice } from '@/dev/fakes/device';
import type { GeoPoint } from '@/lib/domain/distance';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useStore } from 'zustand';

import { ControlRow } from './ControlRow';

function parseCoordinates(text: string): GeoPoint | null {
  const [lat = NaN, lng = NaN] = text.split(',').map(parseFloat);

  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function CoordinatesControl({ device }: { device: FakeDevice }) {
  const { lat, lng } = useStore(device, (state) => state.position);
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

  function handleChangeText(newText: string) {
    setTypedText(newText);
    device.setState((state) => ({ position: parseCoordinates(newText) ?? state.position }));
  }

  return (
    <ControlRow label="Coordinates">
      <TextInput
        aria-label="Coordinates"
        value={text}
        onChangeText={handleChangeText}
        onBlur={() => setTypedText(null)}
        style={[styles.input, parseCoordinates(text) === null && styles.invalid]}
      />
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    height: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
  },
  invalid: { color: tones.danger.foreground },
});
