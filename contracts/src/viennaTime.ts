// A separate entry point: Hermes cannot run @date-fns/tz, so the app must not import this module.
import {tz, TZDate} from '@date-fns/tz';
import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

export const VIENNA_TIME_ZONE = 'Europe/Vienna';

function parseViennaTime(localText: string): TZDate {
  return parseISO(localText, {in: tz(VIENNA_TIME_ZONE)});
}

/** The calendar date in Vienna at `instant`, as YYYY-MM-DD. */
export function getViennaDate(instant: Date): string {
  return lightFormat(new TZDate(instant, VIENNA_TIME_ZONE), 'yyyy-MM-dd');
}

export function getViennaYear(instant: Date): number {
  return new TZDate(instant, VIENNA_TIME_ZONE).getFullYear();
}

/** The first instant of `calendarDate` in Vienna. */
export function getViennaDayStart(calendarDate: string): Date {
  return new Date(parseViennaTime(calendarDate).getTime());
}

/** The first instant after `calendarDate` in Vienna: an exclusive end. */
export function getViennaDayEnd(calendarDate: string): Date {
  return new Date(addDays(parseViennaTime(calendarDate), 1).getTime());
}

export function addCalendarDays(
  calendarDate: string,
  dayCount: number,
): string {
  const date = new Date(calendarDate);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toISOString().slice(0, 10);
}

/** The wall-clock time in Vienna at `instant`, as YYYY-MM-DDTHH:mm. */
export function getViennaDateTime(instant: Date): string {
  return lightFormat(
    new TZDate(instant, VIENNA_TIME_ZONE),
    "yyyy-MM-dd'T'HH:mm",
  );
}

/** The instant at which clocks in Vienna show `dateTime`, given as YYYY-MM-DDTHH:mm. */
export function parseViennaDateTime(dateTime: string): Date {
  return new Date(parseViennaTime(dateTime).getTime());
}
