import { StyleSheet } from 'react-native';

import { tones } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/announcement';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);

  if (message === undefined) {
    return null;
  }

  return (
    <AppText role="alert" variant="message" color={tones.danger.foreground} style={styles.error}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
