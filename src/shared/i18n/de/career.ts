import type {career as english} from '../en/career';

export const career: typeof english = {
  title: 'Karriere',
  sections: {tips: 'Tipps', jobs: 'Jobs'},
  jobType: 'Art des Jobs',
  jobTypes: {
    holiday: 'Ferialjob',
    part_time: 'Teilzeit',
    apprenticeship: 'Lehre',
    full_time: 'Vollzeit',
  },
  jobCount_one: '{{count}} Job',
  jobCount_other: '{{count}} Jobs',
  region: 'Bundesland',
  until: 'Bis {{date}}',
  pay: 'Bezahlung',
  applyBy: 'Bewerbung bis',
  apply: 'Bewerben',
  readingTime: '{{minutes}} Min. Lesezeit',
  noJobs: {
    title: 'Keine Jobs gefunden',
    description: 'Es kommen laufend neue dazu. Schau bald wieder vorbei.',
    filtered: 'Probier eine andere Jobart oder ein anderes Bundesland.',
    clearFilters: 'Filter zurücksetzen',
  },
  noTips: {
    title: 'Noch keine Tipps',
    description:
      'Bald liest du hier alles über Lebenslauf, Bewerbung und den ersten Job.',
  },
};
