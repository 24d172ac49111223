import type {Language} from '@zuckerl/contracts';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import reactAdminEnglish from 'ra-language-english';
import {
  mergeTranslations,
  type I18nProvider,
  type TranslationMessages,
} from 'react-admin';
import {accountDeletionMessages} from '../features/accountDeletion';
import {authMessages} from '../features/auth';
import {contentCatalogs} from '../features/content';
import {dashboardMessages} from '../features/dashboard';
import {drawMessages} from '../features/draws';
import {importMessages} from '../features/imports';
import {pushMessages} from '../features/pushes';
import {scannerMessages} from '../features/scanner';
import {staffMessages} from '../features/staff';
import {layoutMessages} from '../layout/messages';
import {commonMessages} from '../shared/i18n/commonMessages';
import {errorMessages} from '../shared/i18n/errorMessages';
import {fieldRuleMessages} from '../shared/i18n/fieldRuleMessages';
import {reactAdminGerman} from './reactAdminGerman';

const catalogs = [
  accountDeletionMessages,
  authMessages,
  commonMessages,
  ...contentCatalogs,
  dashboardMessages,
  drawMessages,
  errorMessages,
  fieldRuleMessages,
  importMessages,
  layoutMessages,
  pushMessages,
  scannerMessages,
  staffMessages,
] as const;

declare module '../shared/i18n/useMessages' {
  interface MessageRegistry {
    messages: (typeof catalogs)[number]['de'];
  }
}

function getMessages(language: Language): TranslationMessages {
  return mergeTranslations(
    reactAdminEnglish,
    language === 'de' ? {ra: reactAdminGerman} : {},
    ...catalogs.map(catalog => catalog[language]),
  );
}

function createI18nProvider(language: Language): I18nProvider {
  // react-admin passes notifications and field errors to translate, even translated ones.
  return polyglotI18nProvider(() => getMessages(language), language, {
    allowMissing: true,
  });
}

export const i18nProviders: Record<Language, I18nProvider> = {
  de: createI18nProvider('de'),
  en: createI18nProvider('en'),
};
