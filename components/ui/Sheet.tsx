import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { radius, SCREEN_GUTTER, spacing } from '@/constants/spacing';
import { useHardwareBack } from '@/hooks/navigation';
import { useTranslation } from '@/hooks/translation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetPortal } from './SheetHost';

const ENTER_DURATION_MS = 220;

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * A bottom sheet, open while it is mounted. It renders in a portal instead of a native modal, which
 * would cover the app lock and the toasts.
 */
export function Sheet({ title, subtitle, onClose, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  useHardwareBack(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <SheetPortal>
      <View style={[styles.container, { paddingTop: insets.top + spacing.xl }]}>
        <Animated.View entering={FadeIn.duration(ENTER_DURATION_MS)} style={styles.scrim}>
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.fill} />
        </Animated.View>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          entering={SlideInDown.duration(ENTER_DURATION_MS)}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <View style={styles.header}>
            <View style={styles.fill}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText color={colors.textSecondary} numberOfLines={3}>
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton
              icon="close"
              variant="plain"
              label={t('common.close')}
              onPress={onClose}
              style={styles.closeButton}
            />
          </View>
          <ScrollView focusable alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </Animated.View>
      </View>
    </SheetPortal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_GUTTER,
    paddingRight: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  closeButton: { alignSelf: 'flex-start' },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER },
});
