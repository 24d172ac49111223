import type {ContentCollectionName} from '@zuckerl/contracts';
import type {FormDefinition} from '../form/formDefinition';
import {careerTipForm} from './careerTipForm';
import {cityForm} from './cityForm';
import {contestForm} from './contestForm';
import {jobForm} from './jobForm';
import {offerForm} from './offers/offerForm';
import {partnerForm} from './partnerForm';
import {pollForm} from './polls/pollForm';
import {programmeForm} from './programmeForm';
import {trendItemForm} from './trendItemForm';

export const FORM_DEFINITIONS: Record<ContentCollectionName, FormDefinition> = {
  offers: offerForm,
  contests: contestForm,
  polls: pollForm,
  trendItems: trendItemForm,
  careerTips: careerTipForm,
  jobs: jobForm,
  programmes: programmeForm,
  partners: partnerForm,
  cities: cityForm,
};
