import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import type { Signature } from '@/lib/api/generated';

import { SignatureDrawing } from './SignatureDrawing';

interface SignatureCardProps {
  signature: Signature;
  onEdit?: () => void;
}

export function SignatureCard({ signature, onEdit }: SignatureCardProps) {
  const { t } = useTranslation();

  return (
    <Section title={t('agreement.signature.title')}>
      <Card style={styles.card}>
        <View
          accessible
          role="img"
          aria-label={t('agreement.signature.title')}
          style={styles.drawing}
        >
          <SignatureDrawing signature={signature} />
        </View>
        {onEdit && (
          <IconButton
            icon="create-outline"
            label={t('agreement.signature.edit')}
            onPress={onEdit}
            style={styles.editButton}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  drawing: { height: 112 },
  editButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
