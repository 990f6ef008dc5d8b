import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/colors';

/** A door with a knocker. */
export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 92 92" aria-hidden>
      <Rect width={92} height={92} rx={26} fill={colors.primary} />
      <G
        fill="none"
        stroke={colors.background}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M28 73V19h36v54M21 73h50" />
        <Circle cx={46} cy={40} r={7} strokeWidth={3.5} />
      </G>
      <Circle cx={46} cy={31.5} r={3.2} fill={colors.background} />
      <Circle cx={55.5} cy={56} r={2.4} fill={colors.background} />
    </Svg>
  );
}
