import type {PaletteMode} from '@mui/material';
import {alpha} from '@mui/material/styles';
import {brandColors} from '@zuckerl/contracts';

export type BrandTokens = typeof brandColors.light & {
  /** A `background` value: the diagonal stripes of brand surfaces. */
  stripes: string;
  /** A translucent highlight on `primaryStrong`. */
  onPrimaryOverlay: string;
  phoneBezel: string;
  pollCover: string;
  scrim: string;
  shadowCard: string;
  shadowFloating: string;
};

declare module '@mui/material/styles' {
  /** Makes the tokens available to `sx`, as in `bgcolor: 'brand.surfaceMuted'`. */
  interface Palette {
    brand: BrandTokens;
  }
  interface PaletteOptions {
    brand?: BrandTokens;
  }
}

export function createBrandTokens(mode: PaletteMode): BrandTokens {
  const colors = brandColors[mode];
  const stripeColor = alpha(colors.primary, mode === 'light' ? 0.28 : 0.14);
  return {
    ...colors,
    stripes: `repeating-linear-gradient(114deg, transparent 0 36px, ${stripeColor} 36.5px 72.5px, transparent 73px), ${colors.primaryStrong}`,
    onPrimaryOverlay: 'rgba(8, 18, 32, 0.24)',
    phoneBezel:
      mode === 'light' ? colors.inverseSurface : colors.surfaceSelected,
    pollCover: '#35207F',
    scrim: 'rgba(8, 18, 32, 0.62)',
    shadowCard: mode === 'light' ? '0 2px 10px rgba(17, 26, 36, 0.06)' : 'none',
    shadowFloating: '0 6px 18px rgba(17, 26, 36, 0.18)',
  };
}
