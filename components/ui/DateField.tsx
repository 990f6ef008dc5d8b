import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { fonts } from '@/constants/typography';
import { useTranslation } from '@/hooks/translation';

import { AppText } from './AppText';
import { DatePickerSheet, type DateRange } from './DatePickerSheet';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface DateFieldProps {
  label: string;
  /** Shown above the calendar, such as the accepted range. */
  hint?: string;
  value: string | null;
  suggestedRange: DateRange;
  isInvalid?: boolean;
  onChange: (date: string) => void;
}

export function DateField({
  label,
  hint,
  value,
  suggestedRange,
  isInvalid,
  onChange,
}: DateFieldProps) {
  const { t, formatDate } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = value === null ? t('common.chooseDate') : formatDate(value, 'weekdayShort');

  function handleSelect(date: string) {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <FieldFrame isFocused={isPickerOpen} isInvalid={isInvalid}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.field}
      >
        <View style={styles.text}>
          <AppText variant="chip" color={colors.textSecondary} style={styles.mediumWeight}>
            {label}
          </AppText>
          <AppText
            variant="item"
            color={value === null ? colors.textSecondary : colors.text}
            style={styles.mediumWeight}
          >
            {valueText}
          </AppText>
        </View>
        <Icon name="calendar-outline" />
      </Touchable>
      {isPickerOpen && (
        <DatePickerSheet
          title={label}
          subtitle={hint}
          value={value}
          suggestedRange={suggestedRange}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, gap: 2 },
  mediumWeight: { fontFamily: fonts.medium },
});
