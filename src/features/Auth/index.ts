export const SignInScreen = (): null => null;
export const PasskeysScreen = (): null => null;
export const VerificationNotice = (): null => null;
