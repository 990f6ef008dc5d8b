import { StyleSheet, View } from 'react-native';

import { colors, tones } from '@/constants/colors';
import { useTranslation } from '@/hooks/translation';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface CalendarDayOverlayProps {
  date: string;
  isSelected: boolean;
  isSuggested: boolean;
  onSelect: (date: string) => void;
}

/** The calendar library labels a day with its number alone, so this overlay adds the full date. */
export function CalendarDayOverlay({
  date,
  isSelected,
  isSuggested,
  onSelect,
}: CalendarDayOverlayProps) {
  const { formatDate } = useTranslation();

  return (
    <View
      accessible
      role="radio"
      aria-label={formatDate(date, 'weekdayLong')}
      aria-checked={isSelected}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onSelect(date)}
      style={styles.overlay}
    >
      {isSuggested && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 6,
  },
  dot: { width: 5, height: 5, backgroundColor: tones.promise.foreground, borderRadius: 3 },
  selectedDot: { backgroundColor: colors.onPrimary },
});
