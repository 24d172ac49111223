export {ActiveCodeBanner} from './components/ActiveCodeBanner';
export {RedeemActions} from './components/RedeemActions';
export {
  issuedCodesSlice,
  issuedCodesStorageFormat,
} from './reducers/issuedCodesSlice';
export {MyRedemptionsScreen} from './screens/MyRedemptionsScreen';
export {RedemptionScreen} from './screens/RedemptionScreen';
