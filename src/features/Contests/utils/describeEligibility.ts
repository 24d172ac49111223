import type {BirthYearRange} from '@zuckerl/contracts';
import type {TFunction} from 'i18next';

export function describeEligibility(
  range: BirthYearRange | null,
  t: TFunction,
): string {
  const {earliest, latest} = range ?? {};
  if (earliest && latest) {
    return earliest === latest
      ? t('contests.eligibility.single', {earliest})
      : t('contests.eligibility.between', {earliest, latest});
  }
  if (earliest) {
    return t('contests.eligibility.from', {earliest});
  }
  return latest
    ? t('contests.eligibility.until', {latest})
    : t('contests.eligibility.unlimited');
}
