export const polls = {
  title: 'Polls',
  empty: {
    title: 'No poll open right now',
    description: 'The next question is coming soon.',
  },
  closesIn: {
    days_one: 'Closes tomorrow',
    days_other: 'Closes in {{count}} days',
    hours_one: 'Closes in {{count}} hour',
    hours_other: 'Closes in {{count}} hours',
    minutes: 'Closes in {{count}} min',
  },
  closedOn: 'Closed on {{date}}',
  hints: {
    vote: 'Tap to vote. Votes cannot be changed.',
    guest: 'Sign in to vote and see how others think.',
    offline: 'You can vote once you’re back online.',
  },
  voted: 'Voted',
  voteCounted: 'Your vote was counted.',
  voteCount_one: '{{formattedCount}} vote',
  voteCount_other: '{{formattedCount}} votes',
  percentage: '{{percentage}}%',
  result: '{{label}}: {{percentage}}%',
  ownResult: '{{label}}: {{percentage}}%, your vote',
  signInForResults: 'Sign in to see results',
  resultsFailed: 'We couldn’t load the results.',
  resultsOffline: 'The results load once you’re back online.',
  refusals: {
    alreadyVoted: 'You have already voted',
    closed: 'This poll has closed',
  },
};
