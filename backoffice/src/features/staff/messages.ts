import {defineMessages} from '../../shared/i18n/defineMessages';

export const staffMessages = defineMessages({
  de: {staff: {title: 'Team'}},
  en: {staff: {title: 'Staff'}},
});
