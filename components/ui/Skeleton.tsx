import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radius, SCREEN_GUTTER, spacing } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';

import { Card } from './Card';
import { TILE_SIZE } from './Tile';

const CARD_OPACITIES = [1, 0.75, 0.5, 0.25];

/** The loading state of a screen: card outlines where the content will be. */
export function Skeleton() {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          <View style={styles.row}>
            <View style={[styles.block, styles.tile]} />
            <View style={styles.lines}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </View>
          </View>
          <View style={[styles.block, styles.chip]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.md, paddingHorizontal: SCREEN_GUTTER, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  block: { backgroundColor: colors.background, borderRadius: radius.chip },
  tile: { width: TILE_SIZE, height: TILE_SIZE },
  title: { width: '70%', height: 14 },
  subtitle: { width: '45%', height: 10 },
  chip: { width: '35%', height: 26 },
});
