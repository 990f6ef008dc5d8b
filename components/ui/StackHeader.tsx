import { useIsNarrowWindow } from '@/hooks/window';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_GUTTER, spacing } from '@/constants/spacing';
import { useGoBack } from '@/hooks/navigation';
import { useTranslation } from '@/hooks/translation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** `close` for a task that slides up from the bottom. */
  leaveAction?: 'back' | 'close';
  /** Replaces the default navigation to the previous screen. */
  onLeave?: () => void;
  trailing?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  leaveAction = 'back',
  onLeave,
  trailing,
}: StackHeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View style={styles.header}>
      <IconButton
        icon={leaveAction === 'back' ? 'arrow-back' : 'close'}
        label={t(`common.${leaveAction}`)}
        onPress={onLeave ?? goBack}
      />
      <View style={styles.text}>
        <AppText role="heading" variant={isNarrowWindow ? 'item' : 'heading'} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" numberOfLines={2}>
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
