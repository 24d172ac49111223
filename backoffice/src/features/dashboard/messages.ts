import {defineMessages} from '../../shared/i18n/defineMessages';

export const dashboardMessages = defineMessages({
  de: {dashboard: {title: 'Übersicht'}},
  en: {dashboard: {title: 'Dashboard'}},
});
