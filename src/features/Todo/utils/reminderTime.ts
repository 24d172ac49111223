import {subMinutes} from 'date-fns/subMinutes';
import type {Task} from '../types/task';

export const REMINDER_LEAD_MINUTES = 15;

/** The lead time before `dueAt`, or `dueAt` itself if that time had passed at `savedAt`. */
export function calculateReminderTime(dueAt: Date, savedAt: Date): Date {
  const advanceTime = subMinutes(dueAt, REMINDER_LEAD_MINUTES);
  return advanceTime > savedAt ? advanceTime : dueAt;
}

/**
 * Depends on the stored task and not on the clock, so that a reminder that has fired does not
 * move to `dueAt` at the next launch.
 */
export function getReminderTime({
  remind,
  done,
  dueAt,
  updatedAt,
}: Task): Date | undefined {
  return remind && !done && dueAt
    ? calculateReminderTime(new Date(dueAt), new Date(updatedAt))
    : undefined;
}
