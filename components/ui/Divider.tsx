import { View } from 'react-native';

import { colors } from '@/constants/colors';

export function Divider({ color = colors.divider }: { color?: string }) {
  return <View style={{ height: 1, backgroundColor: color }} />;
}
