import type {contests as english} from '../en/contests';

export const contests: typeof english = {};
