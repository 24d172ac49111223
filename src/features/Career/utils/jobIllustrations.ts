import type {JobType} from '@zuckerl/contracts';
import type {IllustrationName} from '@/shared/res/illustrations';

export const JOB_ILLUSTRATIONS: Record<JobType, IllustrationName> = {
  holiday: 'ringBuoy',
  part_time: 'hotBeverage',
  apprenticeship: 'hammerAndWrench',
  full_time: 'laptop',
};
