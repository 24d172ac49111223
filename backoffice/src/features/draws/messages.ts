import {defineMessages} from '../../shared/i18n/defineMessages';

export const drawMessages = defineMessages({
  de: {draws: {title: 'Teilnahmen'}},
  en: {draws: {title: 'Entries'}},
});
