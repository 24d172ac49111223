export const career = {
  title: 'Career',
  sections: {tips: 'Tips', jobs: 'Jobs'},
  jobType: 'Job type',
  jobTypes: {
    holiday: 'Holiday job',
    part_time: 'Part-time',
    apprenticeship: 'Apprenticeship',
    full_time: 'Full-time',
  },
  jobCount_one: '{{count}} job',
  jobCount_other: '{{count}} jobs',
  region: 'Region',
  until: 'Until {{date}}',
  pay: 'Pay',
  applyBy: 'Apply by',
  apply: 'Apply',
  readingTime: '{{minutes}} min read',
  noJobs: {
    title: 'No jobs found',
    description: 'New jobs come in all the time. Check back soon.',
    filtered: 'Try another job type or region.',
    clearFilters: 'Clear filters',
  },
  noTips: {
    title: 'No tips yet',
    description: 'Advice on CVs, interviews and first jobs is on its way.',
  },
};
