import type {ViewportSize} from '@playwright/test';

export interface Display {
  viewport: ViewportSize;
  safeAreaInsets: {top: number; bottom: number};
}

/** A scenario runs on the first display and is captured on each. */
export type Displays = [Display, ...Display[]];

export const PHONE_DISPLAYS: Displays = [
  {viewport: {width: 390, height: 844}, safeAreaInsets: {top: 50, bottom: 34}},
  {viewport: {width: 320, height: 568}, safeAreaInsets: {top: 20, bottom: 0}},
];

export const DESKTOP_DISPLAYS: Displays = [
  {viewport: {width: 1360, height: 900}, safeAreaInsets: {top: 0, bottom: 0}},
];
