import type {career as english} from '../en/career';

export const career: typeof english = {};
