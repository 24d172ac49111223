import type {polls as english} from '../en/polls';

export const polls: typeof english = {};
