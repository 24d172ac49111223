export const education = {
  title: 'Education',
  level: 'Type of programme',
  segments: {
    university: 'University',
    applied_sciences: 'Applied sciences',
    other: 'Other',
    master: 'Master’s',
  },
  levels: {
    university: 'University',
    applied_sciences: 'University of applied sciences',
    other: 'Other training',
    master: 'Master’s programme',
  },
  search: 'Search programmes',
  programmeCount_one: '{{count}} programme',
  programmeCount_other: '{{count}} programmes',
  masterCount_one: '{{count}} master’s programme',
  masterCount_other: '{{count}} master’s programmes',
  institution: 'Institution',
  city: 'City',
  duration: 'Duration',
  semesterCount_one: '{{count}} semester',
  semesterCount_other: '{{count}} semesters',
  language: 'Language',
  websiteHint:
    'You’ll find admission requirements, deadlines and fees on the programme’s website.',
  openWebsite: 'Open website',
  empty: {
    title: 'No programmes found',
    description: 'We’re still collecting programmes here. Check back soon.',
    noMatch:
      'Try another name, institution or city, or another type of programme.',
  },
};
