export const onboarding = {
  skip: 'Skip',
  next: 'Next',
  start: 'Let’s go',
  continue: 'Continue',
  step: 'Step {{stepNumber}} of {{stepCount}}',
  slides: {
    offers: {
      title: 'Little perks,\nall over your city',
      description:
        'Deals on food, fashion, cinema and nights out. Picked for ages 15 to 25, and always free.',
    },
    contests: {
      title: 'Win big,\nhave your say',
      description:
        'Enter contests across Austria, vote in polls and see what’s trending.',
    },
    future: {
      title: 'Plan\nwhat’s next',
      description:
        'Find jobs, holiday work and study programmes, and never miss a deadline.',
    },
  },
  city: {
    title: 'Servus! Which city is yours?',
    description: 'We’ll show you what’s on nearby.',
    choose: 'Choose your city',
    continueWith: 'Continue with {{cityName}}',
  },
  notifications: {
    title: 'Be the first to know',
    description: 'Get new deals and contests before everyone else sees them.',
    offers: 'New offers in {{cityName}}',
    contests: 'Contests as soon as they start',
    reminders: 'Reminders for your to-dos',
    guestHint:
      'Alerts start once you sign in. You can change them in your profile.',
    enable: 'Turn on notifications',
    later: 'Not now',
  },
};
