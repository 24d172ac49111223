import type {trends as english} from '../en/trends';

export const trends: typeof english = {
  title: 'Trends',
  topic: 'Thema',
  readMore: 'Weiterlesen',
  empty: {
    title: 'Noch keine Trends',
    topicTitle: 'Dazu gibt’s noch nichts',
    description: 'Unsere Redaktion ist dran. Schau bald wieder vorbei.',
    showAll: 'Alle Themen anzeigen',
  },
};
