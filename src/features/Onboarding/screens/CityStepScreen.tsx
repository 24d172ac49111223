import type {City} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {CityPicker} from '@/shared/components/CityPicker';
import {useIsKeyboardVisible} from '@/shared/hooks/useIsKeyboardVisible';
import {updatePreferences} from '@/shared/preferences/preferencesSlice';
import type {RootScreenProps} from '@/shared/routes/routeParams';
import {StepIntroduction, StepLayout} from '../components/StepLayout';

export function CityStepScreen({
  navigation,
}: RootScreenProps<'OnboardingCity'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [city, setCity] = useState<City>();

  function selectCity(newCity: City): void {
    setCity(newCity);
    dispatch(updatePreferences({cityId: newCity.id}));
  }

  return (
    <StepLayout
      stepNumber={1}
      primaryAction={{
        label: city
          ? t('onboarding.city.continueWith', {cityName: city.name})
          : t('onboarding.city.choose'),
        isDisabled: !city,
        onPress: () => navigation.navigate('OnboardingBirthYear'),
      }}>
      {/* The results need this space while the keyboard is open. */}
      {!isKeyboardVisible && (
        <StepIntroduction
          title={t('onboarding.city.title')}
          description={t('onboarding.city.description')}
        />
      )}
      <CityPicker selectedCityId={city?.id} onSelect={selectCity} />
    </StepLayout>
  );
}
