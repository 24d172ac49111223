import {lazy} from 'react';

export {dashboardMessages} from './messages';

export const DashboardPage = lazy(() => import('./DashboardPage'));
