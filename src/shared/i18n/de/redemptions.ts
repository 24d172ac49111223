import type {redemptions as english} from '../en/redemptions';

export const redemptions: typeof english = {};
