import {
  addCalendarDays,
  getViennaDate,
  getViennaDayEnd,
  getViennaDayStart,
} from '@zuckerl/contracts/viennaTime';
import {subMinutes} from 'date-fns/subMinutes';
import type {DayOffset} from './data/definitions';

/** Converts day offsets to Vienna dates and ISO instants. */
export interface DemoCalendar {
  getDate: (day: DayOffset) => string;
  getDayStart: (day: DayOffset) => string;
  /** 23:59 on that day. */
  getDeadline: (day: DayOffset) => string;
}

export function createDemoCalendar(currentTime: Date): DemoCalendar {
  function getDate(day: DayOffset): string {
    return addCalendarDays(getViennaDate(currentTime), day);
  }

  return {
    getDate,
    getDayStart: day => getViennaDayStart(getDate(day)).toISOString(),
    getDeadline: day =>
      subMinutes(getViennaDayEnd(getDate(day)), 1).toISOString(),
  };
}
