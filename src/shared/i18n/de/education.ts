import type {education as english} from '../en/education';

export const education: typeof english = {};
