import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/ui/CardList';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/spacing';
import { useToday } from '@/hooks/clock';
import { useOpenVisit } from '@/hooks/open-visit';
import { useTranslation } from '@/hooks/translation';
import { useSortedVisits } from '@/hooks/visit-sort';
import { useIsNarrowWindow } from '@/hooks/window';
import type { RouteView, VisitSummary } from '@/lib/db/route-view';
import type { GeoPoint } from '@/lib/domain/distance';
import { matchesSearch } from '@/lib/domain/visit-search';

import { VisitCard } from './VisitCard';
import { EmptyFilterState, NoResultsState } from './VisitListEmptyState';
import { matchesFilter, VISIT_FILTERS, type VisitFilter } from './visit-filters';

// The cards that fit below the header on a tall phone.
const INITIAL_CARD_COUNT = 5;

interface VisitListProps {
  view: RouteView;
  /** The origin of the distances on the cards. */
  position?: GeoPoint | null;
  /** Shown above the filters, except during a search, whose results must fit above the keyboard. */
  header?: ReactNode;
  sortButton?: ReactNode;
  sortNotice?: ReactNode;
  /** Must keep its identity between renders, or every card renders again. */
  renderCardFooter?: (visit: VisitSummary) => ReactNode;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function VisitList({
  view,
  position = null,
  header,
  sortButton,
  sortNotice,
  renderCardFooter,
  isRefreshing,
  onRefresh,
}: VisitListProps) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const today = useToday();
  const openVisit = useOpenVisit();
  const { sortedVisits, nextVisit } = useSortedVisits(view);
  const [filter, setFilter] = useState<VisitFilter>('pending');
  const [searchText, setSearchText] = useState('');

  const isSearching = searchText.trim() !== '';
  const matches = useMemo(
    () => sortedVisits.filter(({ visit }) => !isSearching || matchesSearch(visit, searchText)),
    [sortedVisits, isSearching, searchText],
  );
  const listMatches = (value: VisitFilter) =>
    matches.filter(({ visit }) => matchesFilter(visit.status, value));

  const controls = (
    <View style={styles.controls}>
      {!isSearching && header}
      <SegmentedControl
        optionRole="tab"
        label={t('route.filters.label')}
        options={VISIT_FILTERS.map((value) => ({
          value,
          label: t(`route.filters.${value}`),
          count: listMatches(value).length,
        }))}
        value={filter}
        onChange={setFilter}
      />
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <SearchField
            placeholder={t(isNarrowWindow ? 'common.search' : 'route.searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
        {sortButton}
      </View>
      {!isSearching && sortNotice}
    </View>
  );

  const emptyState = isSearching ? (
    <NoResultsState hiddenCount={matches.length} onShowAll={() => setFilter('all')} />
  ) : (
    <EmptyFilterState filter={sortedVisits.length === 0 ? 'all' : filter} />
  );

  return (
    <CardList
      testID="visit-list"
      data={listMatches(filter)}
      keyExtractor={({ visit }) => visit.id}
      renderItem={({ item }) => (
        <VisitCard
          {...item}
          isNext={item === nextVisit}
          today={today}
          position={position}
          onOpen={openVisit}
          renderFooter={renderCardFooter}
        />
      )}
      ListHeaderComponent={controls}
      ListEmptyComponent={emptyState}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      initialNumToRender={INITIAL_CARD_COUNT}
      // On Android, clipping detaches the header and the search field loses its focus.
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
  searchRow: { flexDirection: 'row', gap: spacing.sm },
  searchField: { flex: 1 },
});
