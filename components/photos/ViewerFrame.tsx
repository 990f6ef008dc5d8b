import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/colors';
import { SCREEN_GUTTER, spacing } from '@/constants/spacing';
import { useGoBack } from '@/hooks/navigation';
import { useTranslation } from '@/hooks/translation';

interface ViewerFrameProps {
  title: string;
  subtitle?: string;
  onDelete?: () => void;
  children: ReactNode;
}

export function ViewerFrame({ title, subtitle, onDelete, children }: ViewerFrameProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton
          icon="close"
          variant="filled"
          label={t('common.close')}
          onPress={goBack}
          style={styles.button}
        />
        <View style={styles.text}>
          <AppText role="heading" variant="heading" color={colors.onPrimary}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color={colors.onPrimarySecondary}>
              {subtitle}
            </AppText>
          )}
        </View>
        {onDelete && (
          <IconButton
            icon="trash-outline"
            variant="filled"
            label={t('photos.delete')}
            onPress={onDelete}
            style={styles.button}
          />
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.primary },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: spacing.md,
  },
  button: { backgroundColor: colors.onPrimaryControl },
  text: { flex: 1 },
  content: { flex: 1, overflow: 'hidden' },
});
