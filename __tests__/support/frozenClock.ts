const TIMER_APIS = [
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setImmediate',
  'setInterval',
  'setTimeout',
] as const;

/** Stops the phone's clock at `time` until `jest.useRealTimers`. Timers and the server's clock keep running. */
export function freezeClock(time: number): void {
  jest.useFakeTimers({now: time, doNotFake: [...TIMER_APIS]});
}
