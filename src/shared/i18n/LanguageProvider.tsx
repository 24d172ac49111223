import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {I18nextProvider} from 'react-i18next';
import {usePreference} from '../preferences/usePreference';
import {useServices} from '../services/appServices';
import {createI18n} from './createI18n';

export function LanguageProvider({children}: PropsWithChildren): ReactElement {
  const {getDeviceLanguage} = useServices();
  const languageChoice = usePreference('language');
  const language =
    languageChoice === 'system' ? getDeviceLanguage() : languageChoice;
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
