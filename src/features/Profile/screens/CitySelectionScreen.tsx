import type {City} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CityPicker} from '@/shared/components/CityPicker';
import {Screen} from '@/shared/components/Screen';
import {usePreference} from '@/shared/preferences/usePreference';
import {useSavePreferences} from '@/shared/preferences/useSavePreferences';
import type {RootScreenProps} from '@/shared/routes/routeParams';

export function CitySelectionScreen({
  navigation,
}: RootScreenProps<'CitySelection'>): ReactElement {
  const {t} = useTranslation();
  const cityId = usePreference('cityId');
  const savePreferences = useSavePreferences();

  function selectCity(city: City): void {
    void savePreferences({cityId: city.id});
    navigation.goBack();
  }

  return (
    <Screen title={t('profile.cityTitle')}>
      <CityPicker selectedCityId={cityId} onSelect={selectCity} />
    </Screen>
  );
}
