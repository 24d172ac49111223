import {lazy} from 'react';

export {importMessages} from './messages';

export const ImportPage = lazy(() => import('./ImportPage'));
