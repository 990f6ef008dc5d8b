import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { colors } from '@/constants/colors';
import { radius } from '@/constants/spacing';

/** Holds a sign-in form. It is not white, so that the white fields stand out. */
export function AuthCard({ children }: { children: ReactNode }) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { padding: 20, backgroundColor: colors.surface, borderRadius: radius.sheet },
});
