import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, tones } from '@/constants/colors';
import { radius } from '@/constants/spacing';

interface FieldFrameProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

/** The white box of a form field. The border is an overlay, so its width never moves the text. */
export function FieldFrame({ isFocused = false, isInvalid = false, children }: FieldFrameProps) {
  return (
    <View style={styles.frame}>
      {children}
      <View style={[styles.border, isFocused && styles.focused, isInvalid && styles.invalid]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  border: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  focused: { borderColor: colors.primary, borderWidth: 2 },
  invalid: { borderColor: tones.danger.foreground, borderWidth: 2 },
});
