import type {ColorName} from './themes';

/** The colour pairs of tags and notices. `neutral` is meant for use on a surface. */
export const TONE_COLORS = {
  neutral: {background: 'background', content: 'textSecondary'},
  primary: {background: 'primaryContainer', content: 'primaryText'},
  success: {background: 'successContainer', content: 'success'},
  danger: {background: 'dangerContainer', content: 'danger'},
  inverse: {background: 'inverseSurface', content: 'onInverseSurface'},
} satisfies Record<string, {background: ColorName; content: ColorName}>;

export type Tone = keyof typeof TONE_COLORS;
