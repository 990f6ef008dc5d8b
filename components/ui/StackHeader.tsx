import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { SCREEN_GUTTER, spacing } from '@/constants/spacing';
import { useGoBack } from '@/hooks/navigation';
import { useTranslation } from '@/hooks/translation';
import { useIsNarrowWindow } from '@/hooks/window';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const PALETTES = {
  light: { title: colors.text, subtitle: colors.textSecondary, buttonVariant: 'outlined' },
  dark: {
    title: colors.onPrimary,
    subtitle: colors.onPrimarySecondary,
    buttonVariant: 'onPrimary',
  },
} as const;

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  variant?: keyof typeof PALETTES;
  /** `close` for a task that slides up from the bottom. */
  leaveAction?: 'back' | 'close';
  /** Replaces the default navigation to the previous screen. */
  onLeave?: () => void;
  trailing?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  variant = 'light',
  leaveAction = 'back',
  onLeave,
  trailing,
}: StackHeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isNarrowWindow = useIsNarrowWindow();
  const palette = PALETTES[variant];

  return (
    <View style={styles.header}>
      <IconButton
        icon={leaveAction === 'back' ? 'arrow-back' : 'close'}
        label={t(`common.${leaveAction}`)}
        variant={palette.buttonVariant}
        onPress={onLeave ?? goBack}
      />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={isNarrowWindow ? 'item' : 'heading'}
          color={palette.title}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={palette.subtitle} numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
