import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ReviewFlagChips } from '@/components/credit/ReviewFlagChips';
import { OUTCOME_STYLES } from '@/components/outcome-styles';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { IconTile } from '@/components/ui/Tile';
import { tones } from '@/constants/colors';
import { useSession } from '@/context/session';
import { useReviewerText } from '@/hooks/reviewer-text';
import { useTranslation } from '@/hooks/translation';
import type { FlaggedProcedure } from '@/lib/api/generated';

export function ReviewCard({ item: { procedure, borrower } }: { item: FlaggedProcedure }) {
  const { t, formatDateTime } = useTranslation();
  const router = useRouter();
  const { user } = useSession();
  const reviewerText = useReviewerText(procedure);

  return (
    <Card onPress={() => router.navigate(`/procedure/${procedure.id}`)} style={styles.card}>
      <ListRow
        isPadded={false}
        title={borrower.fullName}
        subtitle={`${procedure.collectorName} · ${formatDateTime(procedure.createdAt, user.timeZone)}`}
        leading={<IconTile {...OUTCOME_STYLES[procedure.outcome]} />}
        trailing={<Icon name="chevron-forward" />}
      />
      <ChipRow>
        <ReviewFlagChips procedure={procedure} />
        <Chip label={t(`terms.outcome.${procedure.outcome}`)} />
      </ChipRow>
      {reviewerText !== null && (
        <>
          <Divider />
          <View style={styles.reviewer}>
            <Icon name="checkmark-circle" size={16} color={tones.success.foreground} />
            <AppText variant="caption" color={tones.success.foreground} style={styles.reviewerText}>
              {reviewerText}
            </AppText>
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  reviewer: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  reviewerText: { flex: 1 },
});
