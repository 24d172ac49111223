export {createAuthProvider} from './authProvider';
export {authMessages} from './messages';
export {RoleGate} from './RoleGate';
export {SignInPage} from './SignInPage';
export {SIGN_OUT_PATH, SignOutRedirect} from './SignOutRedirect';
export {recheckRoleOnRefusal, useStaffMember} from './staffSession';
