import {useEffect} from 'react';
import {useLanguage} from '../i18n/useMessages';

/** Sets the title of the browser tab and the language that screen readers use for the page. */
export function useDocumentTitle(title: string): void {
  const language = useLanguage();

  useEffect(() => {
    document.title = `${title} · Zuckerl`;
    document.documentElement.lang = language;
  }, [language, title]);
}
