import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors } from '@/constants/colors';
import { useTransitionStyle } from '@/hooks/transition';

/** Draws the state of a switch. The row that contains it carries the role and takes the press. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const transitionStyle = useTransitionStyle(['backgroundColor', 'marginLeft']);

  return (
    <Animated.View style={[styles.track, isOn && styles.onTrack, transitionStyle]}>
      <Animated.View style={[styles.thumb, isOn && styles.onThumb, transitionStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.onPrimarySecondary },
  onTrack: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, marginLeft: 0, borderRadius: 11, backgroundColor: colors.card },
  onThumb: { marginLeft: 20 },
});
