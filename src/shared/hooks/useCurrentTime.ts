import {useEffect, useState} from 'react';
import {useAppForeground} from './useAppForeground';

/**
 * The phone's time. It advances every `intervalMs`, at each of `deadlines` (ISO instants), and on
 * return from the background, where timers do not run.
 */
export function useCurrentTime(
  intervalMs: number,
  deadlines: string[] = [],
): Date {
  const [currentTime, setCurrentTime] = useState(() => new Date());
  const pendingDeadlines = deadlines
    .map(deadline => Date.parse(deadline))
    .filter(deadline => deadline > currentTime.getTime());
  const nextUpdateTime = Math.min(
    currentTime.getTime() + intervalMs,
    ...pendingDeadlines,
  );

  useEffect(() => {
    const timer = setTimeout(
      () => setCurrentTime(new Date()),
      Math.min(intervalMs, Math.max(0, nextUpdateTime - Date.now())),
    );
    return () => clearTimeout(timer);
  }, [currentTime, intervalMs, nextUpdateTime]);

  useAppForeground(() => setCurrentTime(new Date()));

  return currentTime;
}
