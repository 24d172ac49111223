import type {PropsWithChildren, ReactElement} from 'react';
import {I18nContext, resolveBrowserLocale, useStore} from 'react-admin';
import {LANGUAGE_STORE_KEY} from '../shared/i18n/useMessages';
import {i18nProviders} from './i18nProvider';

/** Replaces react-admin's locale switch, which remounts every page and so discards unsaved input. */
export function LanguageProvider({children}: PropsWithChildren): ReactElement {
  const [language] = useStore(LANGUAGE_STORE_KEY, resolveBrowserLocale());

  return (
    <I18nContext
      value={language === 'de' ? i18nProviders.de : i18nProviders.en}>
      {children}
    </I18nContext>
  );
}
