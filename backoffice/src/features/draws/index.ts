import {lazy} from 'react';

export {drawMessages} from './messages';

export const ContestEntriesPage = lazy(() => import('./ContestEntriesPage'));
