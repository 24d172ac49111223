import type {Language} from '@zuckerl/contracts';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {deAT} from 'date-fns/locale/de-AT';
import {enGB} from 'date-fns/locale/en-GB';
import {parseISO} from 'date-fns/parseISO';
import type {TFunction} from 'i18next';

/** An instant is shown in the phone's time zone; a calendar date (YYYY-MM-DD) is shown as it is. */
type DateInput = Date | string;

export interface Formatters {
  /** 9 Jan 2027, 9. Jänner 2027 */
  formatDate: (date: DateInput) => string;
  /** 9 Jan */
  formatShortDate: (date: DateInput) => string;
  /** Sat, 9 Jan */
  formatWeekdayDate: (date: DateInput) => string;
  /** Today, Tomorrow, Yesterday, or else the result of `formatOtherDay`. */
  formatRelativeDay: (
    date: DateInput,
    formatOtherDay?: (date: DateInput) => string,
  ) => string;
  /** 09:45 */
  formatTime: (date: DateInput) => string;
  formatNumber: (value: number) => string;
  /** 350 m, 1.4 km */
  formatDistance: (meters: number) => string;
}

const LOCALE_FORMATS = {
  de: {
    locale: deAT,
    numberLocale: 'de',
    date: 'd. MMMM yyyy',
    shortDate: 'd. MMM',
    weekdayDate: 'EEEEEE, d. MMM',
  },
  en: {
    locale: enGB,
    numberLocale: 'en-GB',
    date: 'd MMM yyyy',
    shortDate: 'd MMM',
    weekdayDate: 'EEE, d MMM',
  },
};

const RELATIVE_DAY_KEYS = new Map<
  number,
  'common.yesterday' | 'common.today' | 'common.tomorrow'
>([
  [-1, 'common.yesterday'],
  [0, 'common.today'],
  [1, 'common.tomorrow'],
]);

function parseDate(date: DateInput): Date {
  return typeof date === 'string' ? parseISO(date) : date;
}

export function createFormatters(language: Language, t: TFunction): Formatters {
  const {locale, numberLocale, ...patterns} = LOCALE_FORMATS[language];
  const numberFormat = new Intl.NumberFormat(numberLocale, {
    maximumFractionDigits: 1,
  });

  function createDateFormatter(pattern: string): (date: DateInput) => string {
    return date => format(parseDate(date), pattern, {locale});
  }

  const formatShortDate = createDateFormatter(patterns.shortDate);

  return {
    formatDate: createDateFormatter(patterns.date),
    formatShortDate,
    formatWeekdayDate: createDateFormatter(patterns.weekdayDate),
    formatTime: createDateFormatter('HH:mm'),
    formatRelativeDay(date, formatOtherDay = formatShortDate) {
      const messageKey = RELATIVE_DAY_KEYS.get(
        differenceInCalendarDays(parseDate(date), new Date()),
      );
      return messageKey ? t(messageKey) : formatOtherDay(date);
    },
    formatNumber: value => numberFormat.format(value),
    formatDistance(meters) {
      const roundedMeters = Math.max(50, Math.round(meters / 50) * 50);
      if (roundedMeters < 1000) {
        return `${roundedMeters} m`;
      }
      const kilometers = meters / 1000;
      return `${numberFormat.format(kilometers < 10 ? kilometers : Math.round(kilometers))} km`;
    },
  };
}
