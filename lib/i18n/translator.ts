import { I18n } from 'i18n-js';
import moment from 'moment';

import {
  CALENDAR_DATE_FORMAT,
  getDaysBetween,
  getLocalDate,
  getLocalTime,
} from '@/lib/domain/dates';

import { en } from './en';
import { es } from './es';
import './moment-locales';

export type Language = 'es' | 'en';

type PluralForms = { one: string; other: string };

/** The dotted paths of the messages in `Messages`, such as `common.error.title`. */
type MessagePath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | PluralForms
    ? Key
    : `${Key}.${MessagePath<Messages[Key]>}`;
}[keyof Messages & string];

export type MessageKey = MessagePath<typeof es>;

type DateStyle = keyof typeof es.common.dateFormats;

export interface Translator {
  language: Language;
  /** Translates `key`. A `count` value selects the plural form. */
  t: (key: MessageKey, values?: Record<string, string | number>) => string;
  /** Formats a `YYYY-MM-DD` calendar date. */
  formatDate: (date: string, style?: DateStyle) => string;
  /** Formats an instant in `timeZone`: "Hoy, 11:20", "Ayer, 17:05" or "22 dic 2026, 17:05". */
  formatDateTime: (instant: string, timeZone: string) => string;
}

function createTranslator(language: Language): Translator {
  const i18n = new I18n({ es, en }, { locale: language });

  const t: Translator['t'] = (key, values) => i18n.t(key, values);

  function formatDate(date: string, style: DateStyle = 'full'): string {
    return moment(date, CALENDAR_DATE_FORMAT, language).format(t(`common.dateFormats.${style}`));
  }

  function formatDateTime(instant: string, timeZone: string): string {
    const date = getLocalDate(instant, timeZone);
    const ageInDays = getDaysBetween(date, getLocalDate(Date.now(), timeZone));
    const relativeDayNames = [t('common.today'), t('common.yesterday')];

    return `${relativeDayNames[ageInDays] ?? formatDate(date)}, ${getLocalTime(instant, timeZone)}`;
  }

  return { language, t, formatDate, formatDateTime };
}

export const translators: Record<Language, Translator> = {
  es: createTranslator('es'),
  en: createTranslator('en'),
};
