import {defineMessages} from '../../../shared/i18n/defineMessages';

export const choiceMessages = defineMessages({
  de: {
    choices: {
      category: {
        food: 'Essen',
        fashion: 'Mode',
        nightlife: 'Fortgehen',
        cinema: 'Kino',
        sport: 'Sport',
        other: 'Sonstiges',
      },
      contentState: {
        draft: 'Entwurf',
        scheduled: 'Geplant',
        live: 'Live',
        ended: 'Beendet',
        archived: 'Archiviert',
      },
      kind: {in_store: 'Vor Ort', online: 'Online'},
      level: {
        university: 'Universität',
        applied_sciences: 'Fachhochschule',
        other: 'Andere Ausbildung',
        master: 'Master',
      },
      scope: {austria: 'Ganz Österreich', city: 'Eine Stadt'},
      topic: {
        music: 'Musik',
        sport: 'Sport',
        lifestyle: 'Lifestyle',
        beauty: 'Beauty',
        fashion: 'Mode',
        styling: 'Styling',
        science: 'Wissenschaft',
        blog: 'Blogs',
      },
      type: {
        holiday: 'Ferialjob',
        part_time: 'Teilzeit',
        apprenticeship: 'Lehre',
        full_time: 'Vollzeit',
      },
    },
  },
  en: {
    choices: {
      category: {
        food: 'Food',
        fashion: 'Fashion',
        nightlife: 'Nightlife',
        cinema: 'Cinema',
        sport: 'Sport',
        other: 'Other',
      },
      contentState: {
        draft: 'Draft',
        scheduled: 'Scheduled',
        live: 'Live',
        ended: 'Ended',
        archived: 'Archived',
      },
      kind: {in_store: 'In-store', online: 'Online'},
      level: {
        university: 'University',
        applied_sciences: 'Applied sciences',
        other: 'Other',
        master: 'Master’s',
      },
      scope: {austria: 'All of Austria', city: 'One city'},
      topic: {
        music: 'Music',
        sport: 'Sport',
        lifestyle: 'Lifestyle',
        beauty: 'Beauty',
        fashion: 'Fashion',
        styling: 'Styling',
        science: 'Science',
        blog: 'Blogs',
      },
      type: {
        holiday: 'Holiday job',
        part_time: 'Part-time',
        apprenticeship: 'Apprenticeship',
        full_time: 'Full-time',
      },
    },
  },
});
