import type {education as english} from '../en/education';

export const education: typeof english = {
  title: 'Ausbildung',
  level: 'Art der Ausbildung',
  segments: {
    university: 'Uni',
    applied_sciences: 'FH',
    other: 'Andere',
    master: 'Master',
  },
  levels: {
    university: 'Universität',
    applied_sciences: 'Fachhochschule',
    other: 'Andere Ausbildung',
    master: 'Masterstudium',
  },
  search: 'Ausbildung suchen',
  programmeCount_one: '{{count}} Ausbildung',
  programmeCount_other: '{{count}} Ausbildungen',
  masterCount_one: '{{count}} Masterstudium',
  masterCount_other: '{{count}} Masterstudien',
  institution: 'Einrichtung',
  city: 'Ort',
  duration: 'Dauer',
  semesterCount_one: '{{count}} Semester',
  semesterCount_other: '{{count}} Semester',
  language: 'Sprache',
  websiteHint:
    'Voraussetzungen, Fristen und Kosten findest du auf der Website der Ausbildung.',
  openWebsite: 'Website öffnen',
  empty: {
    title: 'Keine Ausbildung gefunden',
    description: 'Hier sammeln wir noch. Schau bald wieder vorbei.',
    noMatch:
      'Probier einen anderen Namen, Ort oder eine andere Art der Ausbildung.',
  },
};
