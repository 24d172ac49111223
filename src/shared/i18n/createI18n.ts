import type {Language} from '@zuckerl/contracts';
import {createInstance, type i18n} from 'i18next';
import {germanMessages} from './de';
import {englishMessages} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof englishMessages};
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: {
      de: {translation: germanMessages},
      en: {translation: englishMessages},
    },
    initAsync: false,
    // React Native renders text, not markup.
    interpolation: {escapeValue: false},
  });
  return instance;
}
