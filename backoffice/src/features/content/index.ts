import {lazy} from 'react';

export {createDataProvider} from './dataProvider';
export {contentCatalogs} from './messages';

export const ContentListPage = lazy(() => import('./list/ContentListPage'));
export const ContentFormPage = lazy(() => import('./form/ContentFormPage'));
