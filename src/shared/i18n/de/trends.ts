import type {trends as english} from '../en/trends';

export const trends: typeof english = {};
