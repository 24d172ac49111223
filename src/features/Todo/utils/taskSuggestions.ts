import {addHours} from 'date-fns/addHours';
import {parseISO} from 'date-fns/parseISO';
import {setHours} from 'date-fns/setHours';
import {startOfHour} from 'date-fns/startOfHour';
import {subDays} from 'date-fns/subDays';
import {MAX_TITLE_LENGTH} from './taskSchema';

const SUGGESTED_HOUR = 17;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

export function getNextFullHour(currentTime: Date): Date {
  return startOfHour(addHours(currentTime, 1));
}

/**
 * 17:00 on the day before `deadline` (a calendar date or an instant). Once that has passed: the
 * next full hour, at the latest the deadline. Undefined after the deadline.
 */
export function suggestDueTime(
  deadline: string,
  currentTime: Date,
): Date | undefined {
  const deadlineTime = parseISO(
    deadline.includes('T') ? deadline : `${deadline}T23:59`,
  );
  const candidates = [
    startOfHour(setHours(subDays(deadlineTime, 1), SUGGESTED_HOUR)),
    getNextFullHour(currentTime),
    deadlineTime,
  ];
  return candidates.find(time => time > currentTime && time <= deadlineTime);
}

export function truncateTitle(title: string): string {
  if (title.length <= MAX_TITLE_LENGTH) {
    return title;
  }
  return `${title.slice(0, MAX_TITLE_LENGTH - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`;
}
