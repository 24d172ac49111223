import {useTranslation} from 'react-i18next';
import {useSelectedCity} from '@/shared/cities/useCities';
import type {StatusMessageProps} from '@/shared/components/StatusMessage';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';

export function useEmptyCityMessage(): StatusMessageProps {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const city = useSelectedCity();

  return {
    illustration: 'worldMap',
    accents: ['roundPushpin', 'candy'],
    title: t('offers.empty.title', {city: city.name}),
    description: t('offers.empty.description'),
    action: {
      label: t('offers.empty.action'),
      onPress: () => navigation.navigate('CitySelection'),
    },
  };
}
