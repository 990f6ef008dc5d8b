import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { fonts } from '@/constants/typography';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export const TILE_SIZE = 36;

export function IconTile({ icon, tone = 'neutral' }: { icon: IconName; tone?: Tone }) {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} color={tones[tone].foreground} />
    </View>
  );
}

/** A tile with a visit number or a person's initials. */
export function TextTile({ text, tone = 'neutral' }: { text: string; tone?: Tone }) {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].background }]}>
      <AppText color={tones[tone].foreground} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
  },
  text: { fontFamily: fonts.bold },
});
