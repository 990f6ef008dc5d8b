import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { spacing } from '@/constants/spacing';
import { useAgreementDocumentMutation } from '@/hooks/agreements';
import { useTranslation } from '@/hooks/translation';
import { useIsNarrowWindow } from '@/hooks/window';
import type { Agreement } from '@/lib/db/agreements';

export function DocumentFooter({ agreement }: { agreement: Agreement }) {
  const { t } = useTranslation();
  const size = useIsNarrowWindow() ? 'compact' : 'regular';
  const printMutation = useAgreementDocumentMutation(agreement, 'print');
  const shareMutation = useAgreementDocumentMutation(agreement, 'share');

  return (
    <ScreenFooter>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          size={size}
          icon="print-outline"
          label={t('agreement.print')}
          isLoading={printMutation.isPending}
          onPress={() => printMutation.mutate()}
          style={styles.button}
        />
        <Button
          size={size}
          icon="share-outline"
          label={t('agreement.share')}
          isLoading={shareMutation.isPending}
          onPress={() => shareMutation.mutate()}
          style={styles.button}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
