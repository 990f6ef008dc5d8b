import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET } from '@/constants/spacing';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: string;
}

export function TextLink({ label, onPress, color }: TextLinkProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      <AppText variant="control" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { textDecorationLine: 'underline' },
});
