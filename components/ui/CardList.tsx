import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { spacing } from '@/constants/spacing';

import { screenContentStyle } from './Screen';

function CardSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualized list of cards that replaces `ScreenContent`. */
export function CardList<Item>(listProps: FlatListProps<Item>) {
  return (
    <FlatList
      windowSize={LIST_WINDOW_SIZE}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={[screenContentStyle, styles.content]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // When the edge of its window falls in a gap between two cells, a list renders all rows beyond it.
  content: { gap: 0 },
  separator: { height: spacing.md },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
