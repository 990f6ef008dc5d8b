import { Children } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors } from '@/constants/colors';

import { Card } from './Card';

const DIVIDER_WIDTH = 1;

/** A card of rows with a divider between each two. */
export function RowGroup({ children, style, ...viewProps }: ViewProps) {
  return (
    <Card style={[styles.card, style]} {...viewProps}>
      <View style={styles.clip}>
        <View style={styles.rows}>
          {Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  // Every row has a top border; the negative margin moves the first one out of the clipped area.
  clip: { overflow: 'hidden' },
  rows: { marginTop: -DIVIDER_WIDTH },
  row: { borderTopWidth: DIVIDER_WIDTH, borderTopColor: colors.divider },
});
