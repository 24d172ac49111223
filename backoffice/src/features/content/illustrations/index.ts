import type {JobType, ProgrammeLevel} from '@zuckerl/contracts';
import booksUrl from './books.webp';
import buildingUrl from './classical-building.webp';
import graduationCapUrl from './graduation-cap.webp';
import toolsUrl from './hammer-and-wrench.webp';
import beverageUrl from './hot-beverage.webp';
import laptopUrl from './laptop.webp';
import microscopeUrl from './microscope.webp';
import ringBuoyUrl from './ring-buoy.webp';

export const JOB_ILLUSTRATIONS: Record<JobType, string> = {
  holiday: ringBuoyUrl,
  part_time: beverageUrl,
  apprenticeship: toolsUrl,
  full_time: laptopUrl,
};

export const PROGRAMME_ILLUSTRATIONS: Record<ProgrammeLevel, string> = {
  university: buildingUrl,
  applied_sciences: microscopeUrl,
  other: booksUrl,
  master: graduationCapUrl,
};
