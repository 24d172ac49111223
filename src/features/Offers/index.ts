import {createSlice} from '@reduxjs/toolkit';
import {object} from 'yup';

export const savedOffersSlice = createSlice({
  name: 'savedOffers',
  initialState: {},
  reducers: {},
});
export const savedOffersStorageFormat = {
  key: 'savedOffers',
  version: 1,
  schema: object(),
};
export const useSavedOfferCount = (): number => 0;
export const OffersScreen = (): null => null;
export const OfferDetailScreen = (): null => null;
export const OfferBranchesScreen = (): null => null;
export const SavedOffersScreen = (): null => null;
