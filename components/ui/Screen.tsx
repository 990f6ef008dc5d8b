import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { SCREEN_GUTTER, spacing } from '@/constants/spacing';

/**
 * The frame of every screen: a header, scrolling content and an optional footer. It ends at the top
 * of the keyboard, so the footer stays visible and the content scrolls in the remaining height.
 */
export function Screen({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {children}
    </KeyboardAvoidingView>
  );
}

export function ScreenContent({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenContentStyle, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: spacing.lg,
  },
});

/** The `contentContainerStyle` of a list that replaces `ScreenContent`. */
export const screenContentStyle = styles.content;
