import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import { useIsNarrowWindow } from '@/hooks/window';

export function SecondaryVisitActions({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        size="compact"
        icon={isNarrowWindow ? undefined : 'locate'}
        label={t('credit.actions.locateBorrower')}
        onPress={() => router.navigate(`/visit/${visitId}/geolocate`)}
        style={styles.button}
      />
      <Button
        variant="secondary"
        size="compact"
        icon={isNarrowWindow ? undefined : 'pricetag-outline'}
        label={t('credit.actions.offerSolution')}
        onPress={() => router.navigate(`/visit/${visitId}/offer`)}
        style={styles.button}
      />
    </View>
  );
}

export function ProcedureButton({ visitId, hasDraft }: { visitId: string; hasDraft: boolean }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Button
      icon={hasDraft ? 'create-outline' : 'add'}
      label={t(hasDraft ? 'credit.actions.continueDraft' : 'credit.actions.newProcedure')}
      onPress={() => router.navigate(`/visit/${visitId}/procedure`)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
