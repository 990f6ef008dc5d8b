import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Logo } from '@/components/ui/Logo';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import { useIsShortWindow } from '@/hooks/window';

/** On a short phone the logo sits beside the name, so that the whole form fits below. */
export function BrandHeader() {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();

  return (
    <View style={[styles.header, isShortWindow ? styles.row : styles.column]}>
      <Logo size={isShortWindow ? 56 : 92} />
      <View style={!isShortWindow && styles.centeredText}>
        <AppText variant={isShortWindow ? 'title' : 'display'}>{t('auth.appName')}</AppText>
        <AppText variant="label" style={styles.tagline}>
          {t('auth.tagline')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { paddingBottom: spacing.lg },
  centeredText: { alignItems: 'center', gap: spacing.xs },
  tagline: { letterSpacing: 1.4 },
});
