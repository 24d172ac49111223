import {defineMessages} from '../../shared/i18n/defineMessages';

export const pushMessages = defineMessages({
  de: {pushes: {title: 'Push-Nachrichten'}},
  en: {pushes: {title: 'Pushes'}},
});
