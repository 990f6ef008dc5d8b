import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, es, registerTranslation } from 'react-native-paper-dates';

import { SCREEN_GUTTER } from '@/constants/spacing';
import { useTranslation } from '@/hooks/translation';
import { CALENDAR_DATE_FORMAT } from '@/lib/domain/dates';

import { Sheet } from './Sheet';

registerTranslation('es', es);
registerTranslation('en', en);

// The month header, the weekday names and six weeks.
const CALENDAR_HEIGHT = 410;

interface DatePickerSheetProps {
  title: string;
  subtitle?: string;
  /** The selected calendar date. The calendar opens on its month. */
  value: string;
  maxDate?: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

// The calendar takes and returns `Date` values in the phone's own zone, so both conversions use it.
function convertToDeviceDate(date: string): Date {
  return moment(date, CALENDAR_DATE_FORMAT).toDate();
}

export function DatePickerSheet({
  title,
  subtitle,
  value,
  maxDate,
  onSelect,
  onClose,
}: DatePickerSheetProps) {
  const { language } = useTranslation();

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={language}
          date={convertToDeviceDate(value)}
          validRange={maxDate === undefined ? undefined : { endDate: convertToDeviceDate(maxDate) }}
          onChange={({ date }) => onSelect(moment(date).format(CALENDAR_DATE_FORMAT))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { height: CALENDAR_HEIGHT, marginHorizontal: -SCREEN_GUTTER },
});
