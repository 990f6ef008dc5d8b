import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors } from '@/constants/colors';
import { useTransitionStyle } from '@/hooks/transition';

interface ProgressBarProps {
  label: string;
  total: number;
  segments: { count: number; color: string }[];
  trackColor?: string;
}

export function ProgressBar({
  label,
  total,
  segments,
  trackColor = colors.track,
}: ProgressBarProps) {
  const transitionStyle = useTransitionStyle('flexGrow');
  const completedCount = segments.reduce((sum, segment) => sum + segment.count, 0);
  const remainder = { count: total - completedCount, color: trackColor };
  const visibleSegments = [...segments, remainder].filter((segment) => segment.count > 0);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={completedCount}
      style={[styles.bar, total === 0 && { backgroundColor: trackColor }]}
    >
      {visibleSegments.map(({ count, color }) => (
        <Animated.View
          key={color}
          style={[{ flexGrow: count, backgroundColor: color }, transitionStyle]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: 4, overflow: 'hidden' },
});
