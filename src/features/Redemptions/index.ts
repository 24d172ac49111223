import {createSlice} from '@reduxjs/toolkit';
import {object} from 'yup';

export const issuedCodesSlice = createSlice({
  name: 'issuedCodes',
  initialState: {},
  reducers: {},
});
export const issuedCodesStorageFormat = {
  key: 'issuedCodes',
  version: 1,
  schema: object(),
};
export const RedemptionScreen = (): null => null;
export const MyRedemptionsScreen = (): null => null;
