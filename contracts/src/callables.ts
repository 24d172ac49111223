import type {InferType} from 'yup';
import {careerCallables, type CareerResponses} from './career';
import {cityCallables, type CityResponses} from './cities';
import {contentCallables, type ContentResponses} from './content';
import {contestCallables, type ContestResponses} from './contests';
import {drawCallables, type DrawResponses} from './draws';
import {educationCallables, type EducationResponses} from './education';
import {offerCallables, type OfferResponses} from './offers';
import {passkeyCallables, type PasskeyResponses} from './passkeys';
import {pollCallables, type PollResponses} from './polls';
import {profileCallables, type ProfileResponses} from './profiles';
import {
  pushCampaignCallables,
  type PushCampaignResponses,
} from './pushCampaigns';
import {redemptionCallables, type RedemptionResponses} from './redemptions';
import {signInCodeCallables, type SignInCodeResponses} from './signInCodes';
import {staffCallables, type StaffResponses} from './staff';
import {statisticsCallables, type StatisticsResponses} from './statistics';
import {trendCallables, type TrendResponses} from './trends';

export const callableContracts = {
  ...careerCallables,
  ...cityCallables,
  ...contentCallables,
  ...contestCallables,
  ...drawCallables,
  ...educationCallables,
  ...offerCallables,
  ...passkeyCallables,
  ...pollCallables,
  ...profileCallables,
  ...pushCampaignCallables,
  ...redemptionCallables,
  ...signInCodeCallables,
  ...staffCallables,
  ...statisticsCallables,
  ...trendCallables,
};

type Contracts = typeof callableContracts;

type Responses = CareerResponses &
  CityResponses &
  ContentResponses &
  ContestResponses &
  DrawResponses &
  EducationResponses &
  OfferResponses &
  PasskeyResponses &
  PollResponses &
  ProfileResponses &
  PushCampaignResponses &
  RedemptionResponses &
  SignInCodeResponses &
  StaffResponses &
  StatisticsResponses &
  TrendResponses;

export type CallableName = keyof Contracts;
export type CallableAccess<Name extends CallableName> =
  Contracts[Name]['access'];
export type CallableInput<Name extends CallableName> = InferType<
  Contracts[Name]['schema']
>;
export type CallableResponse<Name extends CallableName> = Responses[Name];

export const CALLABLE_NAMES = Object.keys(callableContracts) as CallableName[];
