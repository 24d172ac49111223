import {lazy} from 'react';

export {scannerMessages} from './messages';

export const ScannerPage = lazy(() => import('./ScannerPage'));
