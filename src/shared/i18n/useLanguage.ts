import type {Language} from '@zuckerl/contracts';
import {useTranslation} from 'react-i18next';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
