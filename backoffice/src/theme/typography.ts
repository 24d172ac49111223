import kufamSemiBoldUrl from '@expo-google-fonts/kufam/Kufam_600SemiBold.ttf';
import kufamBoldUrl from '@expo-google-fonts/kufam/Kufam_700Bold.ttf';
import type {
  CSSProperties,
  TypographyVariantsOptions,
} from '@mui/material/styles';

export const fontFaces = `
  @font-face { font-family: Kufam; font-weight: 600; font-display: swap; src: url(${kufamSemiBoldUrl}); }
  @font-face { font-family: Kufam; font-weight: 700; font-display: swap; src: url(${kufamBoldUrl}); }
`;

const SYSTEM_FONTS =
  'Inter, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif';

function createKufamStyle(
  fontWeight: number,
  fontSize: number,
  lineHeight: number,
): CSSProperties {
  return {
    fontFamily: `Kufam, ${SYSTEM_FONTS}`,
    fontWeight,
    fontSize: `${fontSize / 16}rem`,
    lineHeight: lineHeight / fontSize,
    letterSpacing: '-0.02em',
    // Kufam's vertical metrics put the glyphs 0.11 em too high.
    paddingTop: '0.22em',
  };
}

/** h1 to h4 are the app's display, title, heading and card title styles. */
export const typography: TypographyVariantsOptions = {
  fontFamily: SYSTEM_FONTS,
  fontWeightMedium: 600,
  h1: createKufamStyle(700, 32, 38),
  h2: createKufamStyle(700, 24, 30),
  h3: createKufamStyle(700, 20, 26),
  h4: createKufamStyle(600, 17, 22),
  h5: createKufamStyle(700, 24, 30),
  h6: createKufamStyle(700, 20, 26),
  subtitle1: {fontSize: '0.9375rem', fontWeight: 600, lineHeight: 22 / 15},
  subtitle2: {fontSize: '0.875rem', fontWeight: 600, lineHeight: 20 / 14},
  body1: {fontSize: '0.9375rem', lineHeight: 22 / 15},
  body2: {fontSize: '0.875rem', lineHeight: 20 / 14},
  caption: {fontSize: '0.8125rem', lineHeight: 18 / 13},
  button: {
    fontSize: '0.9375rem',
    fontWeight: 600,
    lineHeight: 20 / 15,
    textTransform: 'none',
  },
};
