export const discover = {
  contests: 'Trips, tickets and more. Always free to enter.',
  openCount_one: '{{count}} open now',
  openCount_other: '{{count}} open now',
  showContests: 'Take a look',
  polls: 'See how others think',
  trends: 'Hot and trendy',
  nextStep: 'Your next step',
  career: 'Jobs, holiday jobs and tips',
  education: 'Universities and other paths',
  master: 'Programmes across Austria',
};
