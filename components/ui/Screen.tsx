import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { SCREEN_GUTTER, spacing } from '@/constants/spacing';

// A footer with one button, plus the part of a field and its error that lies below the caret.
const CARET_CLEARANCE = 130;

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

/** Keeps the caret in view. Under a taller footer, pass a larger `bottomOffset`. */
export function ScreenContent({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentProps<typeof KeyboardAwareScrollView>) {
  const keyboardHeight = useKeyboardState((state) => state.height);

  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_CLEARANCE}
      // Cancels the library's bottom inset, because `Screen` already ends above the keyboard.
      extraKeyboardSpace={-keyboardHeight}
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
