import type {ThemeOptions} from '@mui/material';
import type {BrandTokens} from './brandTokens';

export function createControlOverrides(
  brand: BrandTokens,
): ThemeOptions['components'] {
  return {
    MuiButtonBase: {
      styleOverrides: {
        root: {
          '&.Mui-focusVisible': {
            outline: `2px solid ${brand.primaryText}`,
            outlineOffset: 2,
          },
        },
      },
    },
    MuiButton: {
      defaultProps: {disableElevation: true, disableFocusRipple: true},
      styleOverrides: {
        root: {minHeight: 44, paddingInline: 18, borderRadius: 14},
        sizeSmall: {
          minHeight: 36,
          paddingInline: 12,
          borderRadius: 12,
          fontSize: '0.875rem',
        },
        sizeLarge: {minHeight: 54, borderRadius: 16, fontSize: '1rem'},
        containedPrimary: {
          backgroundColor: brand.primary,
          color: brand.onPrimary,
          '&:hover': {filter: 'brightness(0.92)'},
        },
        // The outlined variant is the app's tonal button.
        outlined: {
          border: 0,
          '&:hover': {filter: 'brightness(0.97)'},
          '&.Mui-disabled': {border: 0, backgroundColor: brand.surfaceMuted},
        },
        outlinedPrimary: {backgroundColor: brand.primaryContainer},
        outlinedError: {backgroundColor: brand.dangerContainer},
      },
    },
    MuiTextField: {defaultProps: {variant: 'outlined', fullWidth: true}},
    MuiFormControl: {defaultProps: {variant: 'outlined', fullWidth: true}},
    // Labels stand above their field instead of floating in its border.
    MuiInputLabel: {
      defaultProps: {shrink: true},
      styleOverrides: {
        root: {position: 'static', transform: 'none', maxWidth: '100%'},
      },
    },
    MuiFormLabel: {
      styleOverrides: {
        root: {
          marginBottom: 6,
          color: brand.textPrimary,
          fontSize: '0.875rem',
          fontWeight: 600,
        },
      },
    },
    MuiOutlinedInput: {
      styleOverrides: {
        // iOS Safari zooms the page when a focused field's text is smaller than 16 px.
        root: {
          borderRadius: 12,
          backgroundColor: brand.surface,
          fontSize: '1rem',
          '&.MuiInputBase-multiline': {padding: 0},
          '&.Mui-disabled': {backgroundColor: brand.background},
        },
        input: {
          padding: '10.5px 14px',
          '&::placeholder': {color: brand.textSecondary, opacity: 1},
          '&.MuiInputBase-inputAdornedStart': {paddingLeft: 0},
        },
        notchedOutline: {
          top: 0,
          borderColor: brand.borderControl,
          '& legend': {display: 'none'},
        },
      },
    },
    MuiAutocomplete: {
      styleOverrides: {
        root: {'& .MuiOutlinedInput-root': {paddingBlock: 3}},
        paper: {
          border: `1px solid ${brand.divider}`,
          borderRadius: 12,
          boxShadow: brand.shadowFloating,
        },
      },
    },
    MuiFormHelperText: {styleOverrides: {root: {margin: '6px 0 0'}}},
    MuiToggleButtonGroup: {
      styleOverrides: {
        root: {
          padding: 3,
          borderRadius: 22,
          backgroundColor: brand.surfaceMuted,
          '& .MuiToggleButtonGroup-grouped': {
            margin: 0,
            border: 0,
            borderRadius: 19,
          },
        },
      },
    },
    MuiToggleButton: {
      styleOverrides: {
        root: {
          minHeight: 38,
          padding: '6px 16px',
          color: brand.textSecondary,
          fontSize: '0.875rem',
          '&.Mui-selected, &.Mui-selected:hover': {
            backgroundColor: brand.surfaceSelected,
            boxShadow: brand.shadowCard,
          },
        },
      },
    },
    MuiChip: {styleOverrides: {root: {fontWeight: 600}}},
  };
}
