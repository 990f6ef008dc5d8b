import { StyleSheet, View } from 'react-native';

import { mapColors } from '@/constants/map';

export function PositionDot() {
  return <View testID="user-position" style={styles.dot} />;
}

const styles = StyleSheet.create({
  dot: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: mapColors.positionBorder,
    backgroundColor: mapColors.position,
    pointerEvents: 'none',
  },
});
