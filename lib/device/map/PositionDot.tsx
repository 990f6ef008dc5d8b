import { StyleSheet, View } from 'react-native';

import { mapColors } from '@/constants/map';

export function PositionDot() {
  return (
    <View testID="user-position" style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Wider than the largest pin.
  halo: {
    padding: 21,
    borderRadius: 30,
    backgroundColor: mapColors.positionHalo,
    pointerEvents: 'none',
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: mapColors.positionBorder,
    backgroundColor: mapColors.position,
  },
});
