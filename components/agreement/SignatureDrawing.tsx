import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/colors';
import type { Signature } from '@/lib/api/generated';
import { buildStrokePath, SIGNATURE_VIEW_BOX, type Stroke } from '@/lib/domain/signature';

// Memoized, so that a movement of the finger redraws only the current stroke.
const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }) {
  return (
    <Path
      d={buildStrokePath(stroke)}
      fill="none"
      stroke={colors.text}
      strokeWidth={7}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** Fills its parent, and leaves the touches to it. */
export function SignatureDrawing({ signature }: { signature: Signature }) {
  return (
    <View style={styles.drawing}>
      <Svg width="100%" height="100%" viewBox={SIGNATURE_VIEW_BOX}>
        {signature.map((stroke, index) => (
          <StrokePath key={index} stroke={stroke} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
