import type {PaletteMode, ThemeOptions} from '@mui/material';
import {createBrandTokens} from './brandTokens';
import {createControlOverrides} from './controlOverrides';
import {createSurfaceOverrides} from './surfaceOverrides';
import {fontFaces, typography} from './typography';

function createThemeOptions(mode: PaletteMode): ThemeOptions {
  const brand = createBrandTokens(mode);
  return {
    palette: {
      mode,
      brand,
      // MUI uses primary.main for text, where brand.primary lacks contrast.
      primary: {main: brand.primaryText, contrastText: brand.surface},
      secondary: {main: brand.secondary},
      info: {main: brand.primaryText, contrastText: brand.surface},
      success: {main: brand.success, contrastText: brand.surface},
      error: {main: brand.danger, contrastText: brand.surface},
      background: {default: brand.background, paper: brand.surface},
      text: {
        primary: brand.textPrimary,
        secondary: brand.textSecondary,
        disabled: brand.textSecondary,
      },
      action: {active: brand.textSecondary},
      divider: brand.divider,
    },
    typography,
    components: {
      MuiCssBaseline: {
        styleOverrides: fontFaces,
      },
      ...createControlOverrides(brand),
      ...createSurfaceOverrides(brand),
    },
  };
}

export const lightTheme = createThemeOptions('light');
export const darkTheme = createThemeOptions('dark');
