import {lazy} from 'react';

export {pushMessages} from './messages';

export const PushRoutes = lazy(() => import('./PushRoutes'));
