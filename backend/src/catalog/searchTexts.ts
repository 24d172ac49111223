import type {ContentCollectionName, ContentRecords} from '@zuckerl/contracts';
import type {SearchTexts} from './searchDocument';

/** The texts that a search covers, in the app and in the back office. */
export const searchTextGetters: {
  [Name in ContentCollectionName]: (
    record: ContentRecords[Name],
  ) => SearchTexts;
} = {
  offers: ({partnerName, title, discountText, branches}) => ({
    primaryTexts: [partnerName, title, discountText],
    secondaryTexts: branches.map(
      ({name, street, postcode, city}) =>
        `${name} ${street} ${postcode} ${city}`,
    ),
  }),
  contests: ({title, prize}) => ({
    primaryTexts: [title],
    secondaryTexts: [prize],
  }),
  polls: ({question, options}) => ({
    primaryTexts: [question],
    secondaryTexts: options.map(option => option.label),
  }),
  trendItems: ({title}) => ({primaryTexts: [title], secondaryTexts: []}),
  careerTips: ({title}) => ({primaryTexts: [title], secondaryTexts: []}),
  jobs: ({title, employer, region}) => ({
    primaryTexts: [title, employer],
    secondaryTexts: [region],
  }),
  programmes: ({name, institution, city}) => ({
    primaryTexts: [name],
    secondaryTexts: [institution, city],
  }),
  partners: ({name}) => ({primaryTexts: [name], secondaryTexts: []}),
  cities: ({name, state}) => ({primaryTexts: [name], secondaryTexts: [state]}),
};
