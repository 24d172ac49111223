import {defineMessages} from '../../shared/i18n/defineMessages';

export const importMessages = defineMessages({
  de: {imports: {title: 'Import'}},
  en: {imports: {title: 'Import'}},
});
