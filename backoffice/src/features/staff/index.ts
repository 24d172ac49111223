import {lazy} from 'react';

export {staffMessages} from './messages';

export const StaffPage = lazy(() => import('./StaffPage'));
export const SetPasswordPage = lazy(() => import('./SetPasswordPage'));
