import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ProgrammeLevel} from '@zuckerl/contracts';

export type DiscoverRouteParams = {
  Discover: undefined;
  Contests: undefined;
  Polls: undefined;
  Trends: undefined;
  Career: undefined;
  Education: {level?: ProgrammeLevel} | undefined;
};

export type MainTabRouteParams = {
  Home: undefined;
  Offers: undefined;
  DiscoverTab: NavigatorScreenParams<DiscoverRouteParams> | undefined;
  /** `taskId` opens that task's sheet. */
  Todo: {taskId?: string} | undefined;
  Profile: undefined;
};

export type RootRouteParams = {
  Onboarding: undefined;
  OnboardingCity: undefined;
  OnboardingBirthYear: undefined;
  OnboardingNotifications: undefined;
  MainTabs: NavigatorScreenParams<MainTabRouteParams> | undefined;
  OfferDetail: {offerId: string};
  OfferBranches: {offerId: string};
  SavedOffers: undefined;
  Redemption: {redemptionId: string};
  MyRedemptions: undefined;
  ContestDetail: {contestId: string};
  MyEntries: undefined;
  JobDetail: {jobId: string};
  CareerTipDetail: {careerTipId: string};
  ProgrammeDetail: {programmeId: string};
  SignIn: undefined;
  Passkeys: undefined;
  CitySelection: undefined;
  About: undefined;
  AccountDeletion: undefined;
};

export type RootScreenProps<Name extends keyof RootRouteParams> =
  NativeStackScreenProps<RootRouteParams, Name>;
