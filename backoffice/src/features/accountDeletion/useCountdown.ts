import {useEffect, useState} from 'react';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Reads the clock instead of counting ticks, because timers stop while the user is in their mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const elapsedSeconds = Math.max(
    0,
    Math.floor((currentTime - startTime) / 1000),
  );
  return {
    remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds),
    restartCountdown: () => setStartTime(Date.now()),
  };
}
