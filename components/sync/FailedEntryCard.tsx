import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { spacing } from '@/constants/spacing';
import { useDiscardItemMutation, useRetryMutation } from '@/hooks/sync';
import { useTranslation } from '@/hooks/translation';
import type { QueueEntry } from '@/lib/db/queue-view';
import { getFailureMessage } from '@/lib/i18n/error-message';

import { QueueEntryRow } from './QueueEntryRow';
import { getEntryTitle } from './entry-title';

export function FailedEntryCard({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation();
  const retry = useRetryMutation(entry.id);
  const discard = useDiscardItemMutation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const { failure, attemptCount, borrowerName } = entry;
  const name = `${getEntryTitle(entry, t)}, ${borrowerName}`;
  // An item that only ran out of attempts can still arrive, so it cannot be discarded.
  const isRejected = failure?.kind === 'rejected';

  return (
    <Card style={styles.card}>
      <QueueEntryRow entry={entry} isPadded={false} />
      <AppText variant="caption">
        {isRejected ? getFailureMessage(failure, t) : t('sync.attemptsExhausted', { attemptCount })}
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="compact"
          icon="refresh"
          label={t('common.retry')}
          accessibilityLabel={t('sync.retryItem', { name })}
          onPress={() => retry.mutate()}
          style={styles.action}
        />
        {isRejected && (
          <Button
            variant="secondary"
            size="compact"
            icon="trash-outline"
            label={t('sync.discard.action')}
            accessibilityLabel={t('sync.discard.actionForItem', { name })}
            onPress={() => setIsConfirmingDiscard(true)}
            style={styles.action}
          />
        )}
      </View>

      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('sync.discard.title')}
          message={t(`sync.discard.message.${entry.kind}`, { borrowerName })}
          confirmLabel={t('sync.discard.confirm')}
          isConfirming={discard.isPending}
          onConfirm={() => discard.mutate(entry.id)}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
