import {useEffect, useState} from 'react';
import {useAppForeground} from './useAppForeground';

const SECOND_MS = 1000;

/**
 * The seconds until `deadline` (epoch milliseconds on the phone's clock), rounded up. Each update is
 * aligned to the deadline, so that timer drift never skips a second.
 */
export function useRemainingSeconds(deadline: number): number {
  const [currentTime, setCurrentTime] = useState(() => new Date());
  const remainingSeconds = Math.max(
    0,
    Math.ceil((deadline - currentTime.getTime()) / SECOND_MS),
  );

  useEffect(() => {
    if (remainingSeconds === 0) {
      return undefined;
    }
    const nextUpdateTime = deadline - (remainingSeconds - 1) * SECOND_MS;
    const timer = setTimeout(
      () => setCurrentTime(new Date()),
      Math.min(SECOND_MS, Math.max(0, nextUpdateTime - Date.now())),
    );
    return () => clearTimeout(timer);
  }, [currentTime, deadline, remainingSeconds]);

  useAppForeground(() => setCurrentTime(new Date()));

  return remainingSeconds;
}
