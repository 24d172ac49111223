import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {OptionSheet} from '@/shared/components/OptionSheet';
import {
  APPEARANCE_CHOICES,
  LANGUAGE_CHOICES,
  updatePreferences,
} from '@/shared/preferences/preferencesSlice';
import {usePreference} from '@/shared/preferences/usePreference';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {useServices} from '@/shared/services/appServices';
import {SettingsGroup} from './SettingsGroup';
import {SettingsRow} from './SettingsRow';

export function AppSettings(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const {shareText, operatorLinks} = useServices();
  const language = usePreference('language');
  const appearance = usePreference('appearance');
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance' | null>(
    null,
  );
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <SettingsGroup title={t('profile.appSection')}>
        <SettingsRow
          icon="translate"
          label={t('profile.language')}
          value={t(`profile.languages.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <SettingsRow
          icon="theme-light-dark"
          label={t('profile.appearance')}
          value={t(`profile.appearances.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <SettingsRow
          icon="share-variant-outline"
          label={t('profile.shareApp')}
          onPress={() =>
            void shareText(
              t('profile.shareText', {storeUrl: operatorLinks.storeUrl}),
            )
          }
        />
        <SettingsRow
          icon="information-outline"
          label={t('profile.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </SettingsGroup>
      {openSheet === 'language' && (
        <OptionSheet
          title={t('profile.language')}
          options={LANGUAGE_CHOICES.map(value => ({
            value,
            label: t(`profile.languages.${value}`),
          }))}
          selectedValue={language}
          onSelect={value => dispatch(updatePreferences({language: value}))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'appearance' && (
        <OptionSheet
          title={t('profile.appearance')}
          options={APPEARANCE_CHOICES.map(value => ({
            value,
            label: t(`profile.appearances.${value}`),
          }))}
          selectedValue={appearance}
          onSelect={value => dispatch(updatePreferences({appearance: value}))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
