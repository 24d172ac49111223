import {lazy} from 'react';

export {accountDeletionMessages} from './messages';

export const AccountDeletionPage = lazy(() => import('./AccountDeletionPage'));
