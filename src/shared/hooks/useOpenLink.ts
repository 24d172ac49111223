import {isWebUrl} from '@zuckerl/contracts';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../services/appServices';

/** Returns a function that opens an http or https URL in the in-app browser. */
export function useOpenLink(): (url: string | undefined) => void {
  const {t} = useTranslation();
  const {openBrowser, showSnackbar} = useServices();

  return useCallback(
    url => {
      const reportUnavailableLink = (): void =>
        showSnackbar(t('common.linkUnavailable'));
      if (url && isWebUrl(url)) {
        openBrowser(url).catch(reportUnavailableLink);
      } else {
        reportUnavailableLink();
      }
    },
    [openBrowser, showSnackbar, t],
  );
}
