import type {ProgrammeLevel} from '@zuckerl/contracts';
import type {IllustrationName} from '@/shared/res/illustrations';

export const LEVEL_ILLUSTRATIONS: Record<ProgrammeLevel, IllustrationName> = {
  university: 'classicalBuilding',
  applied_sciences: 'microscope',
  other: 'books',
  master: 'graduationCap',
};
