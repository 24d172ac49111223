import {defineMessages} from '../../shared/i18n/defineMessages';

export const accountDeletionMessages = defineMessages({
  de: {accountDeletion: {title: 'Konto löschen'}},
  en: {accountDeletion: {title: 'Delete account'}},
});
