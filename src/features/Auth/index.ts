export {VerificationNotice} from './components/VerificationNotice';
export {PasskeysScreen} from './screens/PasskeysScreen';
export {SignInScreen} from './screens/SignInScreen';
