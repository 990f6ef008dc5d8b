import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';

const NOTICE_ICONS = {
  offline: 'cloud-offline-outline',
  failed: 'alert-circle-outline',
  missing: 'image-outline',
} as const;

interface ViewerNoticeProps {
  kind: keyof typeof NOTICE_ICONS;
  onRetry?: () => void;
}

export function ViewerNotice({ kind, onRetry }: ViewerNoticeProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.notice}>
      <Icon name={NOTICE_ICONS[kind]} size={48} color={colors.onPrimarySecondary} />
      <AppText role="heading" variant="heading" color={colors.onPrimary} style={styles.centered}>
        {t(`photos.viewer.${kind}.title`)}
      </AppText>
      <AppText color={colors.onPrimarySecondary} style={styles.centered}>
        {t(`photos.viewer.${kind}.message`)}
      </AppText>
      {onRetry && (
        <Button
          variant="onPrimary"
          icon="refresh"
          label={t('common.retry')}
          onPress={onRetry}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  centered: { textAlign: 'center' },
  button: { marginTop: spacing.sm },
});
