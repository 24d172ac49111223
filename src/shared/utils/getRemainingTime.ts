import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInHours} from 'date-fns/differenceInHours';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';

const HOURS_PER_DAY = 24;

/** The time until `deadline` (an ISO instant) in its largest unit. Days are calendar days. */
export function getRemainingTime(
  deadline: string,
  currentTime: Date,
): {unit: 'days' | 'hours' | 'minutes'; count: number} {
  const hourCount = differenceInHours(deadline, currentTime);
  if (hourCount >= HOURS_PER_DAY) {
    return {
      unit: 'days',
      count: Math.max(1, differenceInCalendarDays(deadline, currentTime)),
    };
  }
  if (hourCount >= 1) {
    return {unit: 'hours', count: hourCount};
  }
  return {
    unit: 'minutes',
    count: Math.max(1, differenceInMinutes(deadline, currentTime)),
  };
}
