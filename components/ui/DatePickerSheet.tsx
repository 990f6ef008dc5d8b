import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Calendar, en, es, registerTranslation } from 'react-native-paper-dates';

import { paperTheme } from '@/constants/paper-theme';
import { typography } from '@/constants/typography';
import { useTranslation } from '@/hooks/translation';
import { CALENDAR_DATE_FORMAT } from '@/lib/domain/dates';

import { CalendarDayOverlay } from './CalendarDayOverlay';
import { Sheet } from './Sheet';

// Plain `es` abbreviates Wednesday as in Spain, with an X.
const LOCALES = { es: 'es-MX', en: 'en' };

registerTranslation(LOCALES.es, es);
registerTranslation(LOCALES.en, en);

// The month header, the weekday names and six weeks.
const CALENDAR_HEIGHT = 426;

// The library sets its days in `bodySmall` and its month in a translucent `onSurfaceVariant`.
const CALENDAR_THEME = {
  ...paperTheme,
  colors: { ...paperTheme.colors, onSurfaceVariant: paperTheme.colors.onSurface },
  fonts: {
    ...paperTheme.fonts,
    bodySmall: paperTheme.fonts.bodyLarge,
    titleSmall: { ...paperTheme.fonts.titleSmall, ...typography.item },
  },
};

export interface DateRange {
  startDate: string;
  endDate: string;
}

interface DatePickerSheetProps {
  title: string;
  subtitle?: string;
  /** The selected calendar date. The calendar opens on its month, or on the current month. */
  value: string | null;
  /** These dates get a dot. The others can still be selected. */
  suggestedRange?: DateRange;
  maxDate?: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

// The calendar takes and returns `Date` values in the phone's own zone, so both conversions use it.
function convertToDeviceDate(date: string): Date {
  return moment(date, CALENDAR_DATE_FORMAT).toDate();
}

function convertToCalendarDate(deviceDate: Date | undefined): string {
  return moment(deviceDate).format(CALENDAR_DATE_FORMAT);
}

function isInRange(date: string, range: DateRange | undefined): boolean {
  return range !== undefined && date >= range.startDate && date <= range.endDate;
}

export function DatePickerSheet({
  title,
  subtitle,
  value,
  suggestedRange,
  maxDate,
  onSelect,
  onClose,
}: DatePickerSheetProps) {
  const { language } = useTranslation();

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View style={styles.calendar}>
        <ThemeProvider theme={CALENDAR_THEME}>
          <Calendar
            mode="single"
            locale={LOCALES[language]}
            date={value === null ? undefined : convertToDeviceDate(value)}
            validRange={
              maxDate === undefined ? undefined : { endDate: convertToDeviceDate(maxDate) }
            }
            onChange={({ date }) => onSelect(convertToCalendarDate(date))}
            dayContent={({ date, selected, disabled }) =>
              !disabled && (
                <CalendarDayOverlay
                  date={convertToCalendarDate(date)}
                  isSelected={selected}
                  isSuggested={isInRange(convertToCalendarDate(date), suggestedRange)}
                  onSelect={onSelect}
                />
              )
            }
          />
        </ThemeProvider>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Seven days need the whole width of a narrow screen, gutters included.
  calendar: { alignSelf: 'center', width: '100%', minWidth: 320, height: CALENDAR_HEIGHT },
});
