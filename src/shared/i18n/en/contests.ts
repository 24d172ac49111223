export const contests = {
  title: 'Contests',
  regional: 'Regional',
  empty: {
    title: 'No contests open right now',
    description: 'New prizes are on their way. Check back soon.',
  },
  statuses: {
    upcoming: 'Coming soon',
    open: 'Open',
    closed: 'Closed',
    drawn: 'Drawn',
  },
  timeLeft: {
    days_one: '{{count}} day left',
    days_other: '{{count}} days left',
    hours_one: '{{count}} hour left',
    hours_other: '{{count}} hours left',
    minutes: '{{count}} min left',
  },
  prize: 'Prize',
  deadline: 'Deadline',
  deadlineAndDraw: '{{endDate}}, {{endTime}} · Draw on {{drawDate}}',
  draw: 'Draw',
  drawOn: 'Draw on {{date}}',
  drawnOn: 'Drawn on {{date}}',
  conditions: 'Conditions',
  fullConditions: 'Read the full conditions',
  eligibility: {
    label: 'Who can enter',
    between: 'Open to birth years {{earliest}}–{{latest}}',
    single: 'Open to birth year {{earliest}}',
    from: 'Open to birth years {{earliest}} and later',
    until: 'Open to birth years {{latest}} and earlier',
    unlimited: 'No age limit',
  },
  generalTerms: {
    title: 'For every contest',
    free: 'Entering is free and you don’t have to buy anything. One entry per person.',
    draw: 'Winners are drawn at random from all valid entries. Entries that don’t meet the conditions can be excluded.',
    contact:
      'Winners are contacted by email or phone. If a winner doesn’t reply, the prize can be drawn again.',
    privacy:
      'We use your answer, birth year and contact details to run this contest. Other entrants never see them.',
    sponsors:
      'Apple and Google are not sponsors of this contest and are not involved in it in any way.',
  },
  ownAnswer: 'Your answer',
  consent:
    'I accept the contest conditions and agree to be contacted if I win.',
  enter: 'Enter',
  addBirthYear: 'Add birth year',
  refusals: {
    alreadyEntered: 'You have already entered',
    closed: 'This contest isn’t open for entries.',
    consentRequired: 'Please accept the conditions to enter.',
    ageBlocked: 'Sorry, your birth year is outside this contest’s age limit.',
    birthYearMissing:
      'This contest has an age limit, so we need your birth year.',
  },
  outcomes: {
    upcoming: {
      title: 'Not open yet',
      description: 'You can enter from {{startDate}}, {{startTime}}.',
    },
    closed: {
      title: 'Entries are closed',
      description: 'The draw is on {{drawDate}}.',
    },
    drawn: {
      title: 'The draw is over',
      description: 'Winners are contacted by email or phone.',
    },
    pending: {
      tag: 'Entered',
      title: 'You’re in. Good luck!',
      description:
        'The draw is on {{drawDate}}. If you win, we’ll contact you by email or phone.',
    },
    won: {
      tag: 'Won',
      title: 'You won!',
      description:
        'We’ll contact you by email or phone. Reply soon to claim your prize.',
    },
    notWon: {
      tag: 'Not won',
      title: 'Not this time',
      description: 'Your entry wasn’t drawn. Good luck in the next contest!',
    },
    excluded: {
      tag: 'Not won',
      title: 'Not this time',
      description:
        'Your entry didn’t meet the conditions, for example because of a wrong answer.',
    },
  },
  entries: {
    emptyTitle: 'No entries yet',
    emptyDescription: 'Enter a contest for free and see here whether you won.',
    browse: 'Browse contests',
    guest: 'Sign in to see your entries and whether you won.',
  },
};
