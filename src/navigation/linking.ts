import type {LinkingOptions} from '@react-navigation/native';
import {DEEP_LINK_PREFIX} from '@zuckerl/contracts';
import {addEventListener, getInitialURL} from 'expo-linking';
import type {RootRouteParams} from '@/shared/routes/routeParams';

export const linking: LinkingOptions<RootRouteParams> = {
  prefixes: [DEEP_LINK_PREFIX],
  getInitialURL,
  subscribe(listener) {
    const subscription = addEventListener('url', ({url}) => listener(url));
    return () => subscription.remove();
  },
  config: {
    // Puts Home behind a screen that a link opens on a cold start.
    initialRouteName: 'MainTabs',
    screens: {
      MainTabs: {
        screens: {
          Home: '',
          Offers: 'offers',
          DiscoverTab: {
            initialRouteName: 'Discover',
            screens: {
              Discover: 'discover',
              Contests: 'contests',
              Polls: 'polls',
              Trends: 'trends',
              Career: 'career',
              Education: 'education',
            },
          },
          Todo: 'todo',
          Profile: 'profile',
        },
      },
      OfferDetail: 'offers/:offerId',
      OfferBranches: 'offers/:offerId/branches',
      SavedOffers: 'saved-offers',
      MyRedemptions: 'redemptions',
      Redemption: 'redemptions/:redemptionId',
      ContestDetail: 'contests/:contestId',
      MyEntries: 'entries',
      JobDetail: 'jobs/:jobId',
      CareerTipDetail: 'career-tips/:careerTipId',
      ProgrammeDetail: 'programmes/:programmeId',
      SignIn: 'sign-in',
      Passkeys: 'passkeys',
      CitySelection: 'city',
      About: 'about',
      AccountDeletion: 'delete-account',
    },
  },
};
