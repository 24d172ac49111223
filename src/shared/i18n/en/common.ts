export const common = {
  all: 'All',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  save: 'Save',
  share: 'Share',
  retry: 'Retry',
  seeAll: 'See all',
  seeAllOf: 'See all: {{title}}',
  signIn: 'Sign in',
  signInFirst: 'Sign in first',
  loading: 'Loading',
  optional: '(optional)',
  clearSearch: 'Clear search',
  openSettings: 'Open settings',
  earlyAccess: 'Early access',
  nationwide: 'All of Austria',
  linkUnavailable: 'Link unavailable',
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  tabs: {
    Home: 'Home',
    Offers: 'Offers',
    DiscoverTab: 'Discover',
    Todo: 'To-do',
    Profile: 'Profile',
  },
  topics: {
    music: 'Music',
    sport: 'Sport',
    lifestyle: 'Lifestyle',
    beauty: 'Beauty',
    fashion: 'Fashion',
    styling: 'Styling',
    science: 'Science',
    blog: 'Blogs',
  },
  offline: {
    label: 'Offline',
    lastUpdated: 'Last updated {{time}}',
    title: 'No connection',
    description:
      'This isn’t saved on your phone yet. It loads as soon as you’re back online.',
  },
  loadError: {
    title: 'That didn’t load',
    description: 'Something went wrong on our side. Please try again.',
    nextPage: 'We couldn’t load more.',
  },
  notFound: {
    title: 'No longer available',
    description:
      'This has ended or was taken down. There’s plenty more to discover.',
  },
  crash: {
    title: 'Oops, something broke',
    description: 'Your tasks and codes are safe. Restart to carry on.',
    restart: 'Restart',
  },
  errors: {
    offline: 'No connection. Check your network and try again.',
    unauthenticated: 'Please sign in again.',
    rateLimited: 'Too many attempts. Please wait a moment.',
    notFound: 'This is no longer available.',
    unknown: 'Something went wrong. Please try again.',
    preferenceNotSaved:
      'That couldn’t be saved. Your previous setting is back.',
  },
  storage: {
    unreadable:
      'Some saved data couldn’t be read. It’s untouched. Please restart the app.',
    corrupt: 'Some saved data is damaged. A copy stays on this phone.',
    unsaved:
      'Your change couldn’t be saved on this phone. Is its storage full?',
  },
  validation: {
    required: 'Please fill this in.',
    email: 'Enter a valid email address.',
    max: 'Use at most {{limit}} characters.',
    min: 'Use at least {{limit}} characters.',
    invalid: 'Please check this entry.',
  },
  birthYear: {
    title: 'When were you born?',
    label: 'Birth year',
    placeholder: 'e.g. 2007',
    invalid: 'Enter your birth year with four digits.',
    explanation:
      'Some contests have an age limit. We use your birth year only for that.',
  },
  cities: {
    search: 'Search Austrian cities',
    emptyTitle: 'No city found',
    emptyDescription: 'Check the spelling or pick the nearest larger town.',
  },
};
