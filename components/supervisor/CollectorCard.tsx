import { useRouter } from 'expo-router';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TextTile } from '@/components/ui/Tile';
import { colors } from '@/constants/colors';
import { useSession } from '@/context/session';
import { useClockValue } from '@/hooks/clock';
import { useTranslation } from '@/hooks/translation';
import type { CollectorSummary } from '@/lib/api/generated';
import { getInitials } from '@/lib/domain/text';
import type { Translator } from '@/lib/i18n/translator';

import { formatLastActivity } from './collector-activity';

function listChips(collector: CollectorSummary, t: Translator['t']) {
  const { active, flaggedCount, routeStatus, downloadedAt } = collector;
  const chips: ComponentProps<typeof Chip>[] = [];

  if (!active) {
    chips.push({ icon: 'ban', label: t('supervisor.collector.inactive') });
  }

  if (flaggedCount > 0) {
    const label = t('supervisor.collector.flagged', { flaggedCount });

    chips.push({ tone: 'danger', icon: 'flag', label });
  }

  if (routeStatus !== null && downloadedAt === null) {
    const state = routeStatus === 'closed' ? 'neverDownloaded' : 'notDownloaded';

    chips.push({ tone: 'warning', label: t(`supervisor.collector.${state}`) });
  }

  return chips;
}

export function CollectorCard({ collector, date }: { collector: CollectorSummary; date: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { timeZone } = useSession().user;
  const activity = useClockValue((nowMs) =>
    formatLastActivity(collector, { date, nowMs, timeZone }, t),
  );

  const { id, fullName, visitedCount, assignedCount } = collector;
  const hasRoute = collector.routeStatus !== null;
  const chips = listChips(collector, t);
  const progress = t('supervisor.collector.progress', { visitedCount, count: assignedCount });
  const spokenParts = [
    fullName,
    hasRoute && progress,
    activity,
    ...chips.map(({ label }) => label),
  ];

  const counter = (
    <View style={styles.counter}>
      <AppText variant="heading">{visitedCount}</AppText>
      <AppText variant="caption">{`/ ${assignedCount}`}</AppText>
    </View>
  );

  return (
    <Card
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/collector/${id}?date=${date}`)}
      style={styles.card}
    >
      <ListRow
        isPadded={false}
        title={fullName}
        subtitle={activity}
        leading={<TextTile text={getInitials(fullName)} />}
        trailing={hasRoute && counter}
      />
      {hasRoute && (
        <ProgressBar
          label={progress}
          total={assignedCount}
          segments={[{ count: visitedCount, color: colors.primary }]}
        />
      )}
      {chips.length > 0 && (
        <ChipRow>
          {chips.map((chip) => (
            <Chip key={chip.label} {...chip} />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  counter: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
