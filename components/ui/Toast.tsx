import { createToastHook } from '@gluestack-ui/toast';
import { useCallback } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { SafeAreaView, type Edges } from 'react-native-safe-area-context';

import { colors, shadows, tones } from '@/constants/colors';
import { radius, SCREEN_GUTTER, spacing } from '@/constants/spacing';
import { useServices } from '@/context/services';
import type { FeedbackKind } from '@/lib/device/services';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const APPEARANCES: Record<FeedbackKind, { icon: IconName; color: string; durationMs: number }> = {
  success: { icon: 'checkmark-circle', color: colors.primary, durationMs: 2500 },
  warning: { icon: 'warning', color: tones.warning.foreground, durationMs: 5000 },
  error: { icon: 'alert-circle', color: tones.danger.foreground, durationMs: 5000 },
};

// The library adds the top inset itself, except on Android.
const SAFE_AREA_EDGES: Edges = Platform.OS === 'android' ? ['top'] : [];

// Without the second argument, the library never removes a toast.
const useGluestackToast = createToastHook(View, View);

function Toast({ kind, message }: { kind: FeedbackKind; message: string }) {
  const { icon, color } = APPEARANCES[kind];
  const { width } = useWindowDimensions();

  // The outer view has no height, so the library's wrapper takes no touch from the header beneath.
  return (
    <View style={{ width }}>
      <SafeAreaView edges={SAFE_AREA_EDGES} style={styles.container}>
        <Animated.View
          role="status"
          entering={FadeInUp}
          style={[styles.toast, { backgroundColor: color }]}
        >
          <Icon name={icon} color={colors.onPrimary} />
          <AppText variant="message" color={colors.onPrimary} style={styles.message}>
            {message}
          </AppText>
        </Animated.View>
      </SafeAreaView>
    </View>
  );
}

/** Returns a function that shows a toast, announces it and plays the matching haptic feedback. */
export function useShowToast(): (kind: FeedbackKind, message: string) => void {
  const { show, closeAll } = useGluestackToast();
  const { haptics } = useServices();

  return useCallback(
    (kind, message) => {
      closeAll();
      show({
        placement: 'top',
        duration: APPEARANCES[kind].durationMs,
        render: () => <Toast kind={kind} message={message} />,
      });

      AccessibilityInfo.announceForAccessibility(message);
      haptics.playFeedback(kind);
    },
    [show, closeAll, haptics],
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'none',
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.md,
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    minHeight: 56,
    borderRadius: radius.control,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
