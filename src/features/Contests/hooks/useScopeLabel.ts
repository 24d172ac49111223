import type {Contest} from '@zuckerl/contracts';
import {useTranslation} from 'react-i18next';
import {useCities} from '@/shared/cities/useCities';

/** "All of Austria", or the name of the contest's city. */
export function useScopeLabel({scope, cityId}: Contest): string {
  const {t} = useTranslation();
  const cities = useCities();

  if (scope === 'austria') {
    return t('common.nationwide');
  }
  return (
    cities.find(city => city.id === cityId)?.name ?? t('contests.regional')
  );
}
