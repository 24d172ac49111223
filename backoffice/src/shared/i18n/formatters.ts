import type {Language} from '@zuckerl/contracts';
import {VIENNA_TIME_ZONE} from '@zuckerl/contracts/viennaTime';
import {useLanguage} from './useMessages';

/** Dates and times are shown in Vienna time, whatever the browser's time zone. */
export interface Formatters {
  /** Takes an instant or a calendar date. */
  formatDate: (value: string) => string;
  formatDateTime: (instant: string) => string;
  formatTime: (instant: string) => string;
  formatNumber: (value: number) => string;
}

function createFormatters(locale: string): Formatters {
  function createDateFormatter(
    options: Intl.DateTimeFormatOptions,
  ): (value: string) => string {
    const dateFormat = new Intl.DateTimeFormat(locale, {
      ...options,
      timeZone: VIENNA_TIME_ZONE,
    });
    // A calendar date parses as midnight UTC, which is the same day in Vienna.
    return value => dateFormat.format(new Date(value));
  }

  return {
    formatDate: createDateFormatter({dateStyle: 'medium'}),
    formatDateTime: createDateFormatter({
      dateStyle: 'medium',
      timeStyle: 'short',
    }),
    formatTime: createDateFormatter({timeStyle: 'short'}),
    formatNumber: new Intl.NumberFormat(locale).format,
  };
}

const formattersByLanguage: Record<Language, Formatters> = {
  de: createFormatters('de-AT'),
  en: createFormatters('en-GB'),
};

export function useFormatters(): Formatters {
  return formattersByLanguage[useLanguage()];
}
