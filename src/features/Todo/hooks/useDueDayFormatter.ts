import {isThisYear} from 'date-fns/isThisYear';
import {useFormatters} from '@/shared/i18n/useFormatters';

/** Returns a function that formats a day as "Tomorrow", as "Sat, 17 Oct", or with its year. */
export function useDueDayFormatter(): (dueAt: string) => string {
  const {formatRelativeDay, formatWeekdayDate, formatDate} = useFormatters();
  return dueAt =>
    formatRelativeDay(
      dueAt,
      isThisYear(dueAt) ? formatWeekdayDate : formatDate,
    );
}
