import {defineMessages} from '../../shared/i18n/defineMessages';

export const scannerMessages = defineMessages({
  de: {scanner: {title: 'Scanner'}},
  en: {scanner: {title: 'Scanner'}},
});
