import type {Language} from '@zuckerl/contracts';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {createFormatters, type Formatters} from './formatters';
import {useLanguage} from './useLanguage';

/** Shared by all rows, because constructing an `Intl.NumberFormat` is slow in Hermes. */
const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

function getFormatters(language: Language, t: TFunction): Formatters {
  return (formattersByLanguage[language] ??= createFormatters(language, t));
}

export function useFormatters(): Formatters {
  const {i18n} = useTranslation();
  const language = useLanguage();
  return getFormatters(language, i18n.getFixedT(language));
}
