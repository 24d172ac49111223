import type {Poll} from '@zuckerl/contracts';

/** Ignores `opensAt`: every listed poll has opened, whatever the phone's clock says. */
export function hasPollClosed({closesAt}: Poll, currentTime: Date): boolean {
  return currentTime.getTime() >= Date.parse(closesAt);
}
