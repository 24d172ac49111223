import {createHash} from 'node:crypto';
import type {ApiClient} from '@zuckerl/contracts';
import {addMinutes} from 'date-fns/addMinutes';
import {getUnixTime} from 'date-fns/getUnixTime';
import {min} from 'date-fns/min';
import {subMinutes} from 'date-fns/subMinutes';
import {invokeEndpoint} from '../../backend/src/core/endpoint';
import type {ServerEnvironment} from '../../backend/src/core/serverContext';
import {endpoints} from '../../backend/src/endpoints';
import type {DayOffset} from './data/definitions';
import {createDemoCalendar} from './demoCalendar';

const OPENING_MINUTE = 9 * 60;
const OPEN_MINUTE_COUNT = 12 * 60;
/** An instant later today is moved to this range before the current time. */
const MIN_AGE_MINUTES = 15;
const AGE_RANGE_MINUTES = 120;

/** Acts in the past, which a deployed function's clock does not allow. */
export interface DemoHistory {
  /** Runs the callables in this process as `userId`, with the clock at `time`. */
  createClient: (userId: string, time: Date) => ApiClient;
  /** A past instant from `firstDay` to `lastDay`, the same for the same `seed`. */
  pickTime: (seed: string, firstDay: DayOffset, lastDay?: DayOffset) => Date;
}

export function createDemoHistory(environment: ServerEnvironment): DemoHistory {
  const currentTime = environment.getCurrentTime();
  const {getDayStart} = createDemoCalendar(currentTime);
  return {
    createClient: (userId, time) => ({
      call: (name, data) =>
        invokeEndpoint(
          {...environment, getCurrentTime: () => time},
          endpoints,
          {
            name,
            data,
            token: {uid: userId, auth_time: getUnixTime(Date.now())},
          },
        ),
    }),
    pickTime(seed, firstDay, lastDay = firstDay) {
      const hash = createHash('sha256').update(seed).digest();
      const dayCount = Math.min(lastDay, 0) - firstDay + 1;
      const time = addMinutes(
        getDayStart(firstDay + (hash.readUInt32BE(0) % dayCount)),
        OPENING_MINUTE + (hash.readUInt32BE(4) % OPEN_MINUTE_COUNT),
      );
      const latestTime = subMinutes(
        currentTime,
        MIN_AGE_MINUTES + (hash.readUInt32BE(8) % AGE_RANGE_MINUTES),
      );
      return min([time, latestTime]);
    },
  };
}
