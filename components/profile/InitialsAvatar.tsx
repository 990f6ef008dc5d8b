import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/colors';
import { radius } from '@/constants/spacing';
import { getInitials } from '@/lib/domain/text';

interface InitialsAvatarProps {
  fullName: string;
  size: 'regular' | 'large';
}

export function InitialsAvatar({ fullName, size }: InitialsAvatarProps) {
  return (
    <View aria-hidden style={[styles.avatar, styles[size]]}>
      <AppText variant={size === 'large' ? 'display' : 'heading'} allowFontScaling={false}>
        {getInitials(fullName)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
  regular: { width: 52, height: 52, borderRadius: radius.control },
  large: { width: 88, height: 88, borderRadius: radius.sheet },
});
