export {AboutScreen} from './screens/AboutScreen';
export {AccountDeletionScreen} from './screens/AccountDeletionScreen';
export {CitySelectionScreen} from './screens/CitySelectionScreen';
export {ProfileScreen} from './screens/ProfileScreen';
