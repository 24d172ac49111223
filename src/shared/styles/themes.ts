import {brandColors} from '@zuckerl/contracts';

const spacing = {
  xs: 4,
  s: 8,
  m: 12,
  l: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  screenPadding: 20,
  cardPadding: 16,
  cardGap: 12,
  sectionGap: 20,
};

const radii = {
  tag: 8,
  thumbnail: 12,
  control: 16,
  card: 20,
  sheet: 28,
  pill: 999,
};

/** The same in both themes. */
const fixedColors = {
  scrim: 'rgba(8, 18, 32, 0.62)',
  heroShade: 'rgba(0, 0, 0, 0.45)',
  heroShadeEnd: 'rgba(0, 0, 0, 0)',
  polls: '#35207F',
  pollsRing: '#4A2FA8',
  pollsDisc: '#BBA8FF',
  trends: '#A3215A',
  trendsRing: '#BC2F6C',
  trendsDisc: '#FFD1E1',
  successStripe: 'rgba(255, 255, 255, 0.06)',
  qrForeground: '#111A24',
  qrBackground: '#FFFFFF',
};

const FLOATING_SHADOW = '0 6px 18px rgba(17, 26, 36, 0.18)';

export const lightTheme = {
  isDark: false,
  colors: {
    ...brandColors.light,
    ...fixedColors,
    brandStripe: 'rgba(35, 121, 194, 0.28)',
    skeletonSweep: 'rgba(255, 255, 255, 0.6)',
    skeletonSweepEdge: 'rgba(255, 255, 255, 0)',
  },
  shadows: {
    card: '0 2px 10px rgba(17, 26, 36, 0.06)',
    floating: FLOATING_SHADOW,
  },
  spacing,
  radii,
};

export type AppTheme = typeof lightTheme;
export type ColorName = keyof AppTheme['colors'];

export const darkTheme: AppTheme = {
  ...lightTheme,
  isDark: true,
  colors: {
    ...lightTheme.colors,
    ...brandColors.dark,
    brandStripe: 'rgba(35, 121, 194, 0.14)',
    skeletonSweep: 'rgba(255, 255, 255, 0.06)',
  },
  shadows: {card: '0 0 0 rgba(0, 0, 0, 0)', floating: FLOATING_SHADOW},
};

export const MIN_TOUCH_TARGET = 48;
