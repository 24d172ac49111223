import type {ThemeOptions} from '@mui/material';
import type {BrandTokens} from './brandTokens';

export function createSurfaceOverrides(
  brand: BrandTokens,
): ThemeOptions['components'] {
  return {
    MuiPaper: {styleOverrides: {root: {backgroundImage: 'none'}}},
    MuiCard: {
      styleOverrides: {root: {borderRadius: 20, boxShadow: brand.shadowCard}},
    },
    MuiPopover: {
      styleOverrides: {
        paper: {
          border: `1px solid ${brand.divider}`,
          borderRadius: 12,
          boxShadow: brand.shadowFloating,
        },
      },
    },
    MuiDialog: {
      defaultProps: {fullWidth: true, maxWidth: 'xs'},
      styleOverrides: {
        root: {'& > .MuiBackdrop-root': {backgroundColor: brand.scrim}},
        paper: {width: 'calc(100% - 32px)', margin: 16, borderRadius: 28},
        paperFullScreen: {width: '100%', margin: 0, borderRadius: 0},
      },
    },
    MuiDialogTitle: {styleOverrides: {root: {padding: '28px 24px 12px'}}},
    MuiDialogActions: {
      styleOverrides: {
        root: {flexWrap: 'wrap', rowGap: 8, padding: '8px 24px 24px'},
      },
    },
    MuiAlert: {
      styleOverrides: {
        root: {borderRadius: 16, color: brand.textPrimary},
        standardError: {backgroundColor: brand.dangerContainer},
        standardInfo: {backgroundColor: brand.primaryContainer},
        standardSuccess: {backgroundColor: brand.successContainer},
      },
    },
    MuiSnackbarContent: {
      styleOverrides: {
        root: {
          borderRadius: 16,
          backgroundColor: brand.inverseSurface,
          color: brand.onInverseSurface,
          fontWeight: 600,
        },
      },
    },
    MuiTooltip: {
      styleOverrides: {
        tooltip: {
          borderRadius: 8,
          backgroundColor: brand.inverseSurface,
          color: brand.onInverseSurface,
          fontSize: '0.75rem',
        },
      },
    },
    MuiTableCell: {
      styleOverrides: {
        root: {padding: '12px 16px', borderColor: brand.divider},
        head: {
          color: brand.textSecondary,
          fontSize: '0.8125rem',
          whiteSpace: 'nowrap',
        },
      },
    },
    MuiTableSortLabel: {styleOverrides: {root: {verticalAlign: 'baseline'}}},
    MuiLinearProgress: {
      styleOverrides: {
        root: {
          height: 12,
          borderRadius: 6,
          backgroundColor: brand.surfaceMuted,
        },
        bar: {borderRadius: 6},
      },
    },
    MuiSkeleton: {
      defaultProps: {animation: 'wave'},
      styleOverrides: {
        root: {backgroundColor: brand.surfaceMuted},
        rounded: {borderRadius: 16},
      },
    },
    MuiLink: {defaultProps: {underline: 'hover'}},
    MuiTypography: {
      defaultProps: {variantMapping: {subtitle1: 'p', subtitle2: 'p'}},
    },
  };
}
