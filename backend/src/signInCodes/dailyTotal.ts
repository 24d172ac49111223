import {getViennaDate, getViennaDayEnd} from '@zuckerl/contracts/viennaTime';
import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import type {Configuration} from '../core/configuration';
import {getCollection} from '../core/getCollection';
import {createRefusal} from '../core/refusal';
import type {ServerContext} from '../core/serverContext';
import type {Recipient} from './recipient';

interface DailyTotal {
  codeCount: number;
  deleteAt: Timestamp;
}

function getDailyLimit(
  configuration: Configuration,
  channel: Recipient['channel'],
): number {
  const settingName =
    channel === 'email' ? 'EMAIL_CODE_DAILY_LIMIT' : 'PHONE_CODE_DAILY_LIMIT';
  const dailyLimit = Number(configuration.requireSetting(settingName));
  if (!Number.isInteger(dailyLimit)) {
    throw createRefusal('not-configured', `${settingName} must be an integer`);
  }
  return dailyLimit;
}

/**
 * Runs `sendCode` if the channel's total for the Vienna day allows it. The total is incremented
 * before it is read, so parallel requests cannot exceed the limit.
 */
export async function runWithinDailyLimit(
  {firestore, configuration, getCurrentTime}: ServerContext,
  channel: Recipient['channel'],
  sendCode: () => Promise<void>,
): Promise<void> {
  const dailyLimit = getDailyLimit(configuration, channel);
  const currentTime = getCurrentTime();
  const currentDate = getViennaDate(currentTime);
  const dayEnd = getViennaDayEnd(currentDate);
  const document = getCollection<DailyTotal>(firestore, 'signInCodeTotals').doc(
    `${channel}_${currentDate}`,
  );
  const incrementTotal = (increment: number): Promise<unknown> =>
    document.set(
      {
        codeCount: FieldValue.increment(increment),
        deleteAt: Timestamp.fromDate(dayEnd),
      },
      {merge: true},
    );

  await incrementTotal(1);
  try {
    const codeCount = (await document.get()).data()?.codeCount ?? 0;
    if (codeCount > dailyLimit) {
      throw createRefusal(
        'rate-limited',
        `the daily total of ${channel} codes is reached`,
        {
          retryAfterSeconds: Math.ceil(
            (dayEnd.getTime() - currentTime.getTime()) / 1000,
          ),
        },
      );
    }
    await sendCode();
  } catch (error) {
    await incrementTotal(-1);
    throw error;
  }
}
