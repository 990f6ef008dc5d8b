import { StyleSheet } from 'react-native';

import { formatVisitAddress } from '@/components/route/visit-address';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { IconTile, TextTile } from '@/components/ui/Tile';
import { Touchable } from '@/components/ui/Touchable';
import { shadows } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useOpenVisit } from '@/hooks/open-visit';
import { useTranslation } from '@/hooks/translation';
import { useSortedVisits } from '@/hooks/visit-sort';
import { useIsShortWindow } from '@/hooks/window';
import type { RouteView } from '@/lib/db/route-view';
import type { GeoPoint } from '@/lib/domain/distance';

import { UnlocatedVisits } from './UnlocatedVisits';

export function NextVisitCard({ view, position }: { view: RouteView; position: GeoPoint | null }) {
  const { t } = useTranslation();
  const openVisit = useOpenVisit();
  const isShortWindow = useIsShortWindow();
  const { sortedVisits, nextVisit } = useSortedVisits(view);

  return (
    <Card style={styles.card}>
      {nextVisit ? (
        <Touchable onPress={() => openVisit(nextVisit.visit.id)} style={styles.nextVisit}>
          <AppText variant="label">{t('map.nextVisit')}</AppText>
          <ListRow
            isPadded={false}
            // A long name or address must not cover the map.
            numberOfLines={isShortWindow ? 1 : 2}
            title={nextVisit.visit.borrower.fullName}
            subtitle={formatVisitAddress(nextVisit.visit, position, t)}
            leading={<TextTile tone="primary" text={String(nextVisit.number)} />}
            trailing={<Icon name="chevron-forward" />}
          />
        </Touchable>
      ) : (
        <RouteEndRow isFinished={view.counts.pendingCount === 0} />
      )}
      <UnlocatedVisits sortedVisits={sortedVisits} />
    </Card>
  );
}

/** A route has no next visit when it is finished, or when it closed with visits pending. */
function RouteEndRow({ isFinished }: { isFinished: boolean }) {
  const { t } = useTranslation();
  const state = isFinished ? 'finished' : 'closed';

  return (
    <ListRow
      title={t(`map.${state}.title`)}
      subtitle={t(`map.${state}.message`)}
      leading={
        isFinished ? (
          <IconTile tone="success" icon="checkmark-done" />
        ) : (
          <IconTile tone="warning" icon="lock-closed" />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2, boxShadow: shadows.floating },
  nextVisit: { gap: spacing.sm, paddingVertical: spacing.md },
});
