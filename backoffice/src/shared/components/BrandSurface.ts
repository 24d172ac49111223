import {Box, styled} from '@mui/material';

export const BrandSurface = styled(Box)(({theme: {palette}}) => ({
  background: palette.brand.stripes,
  color: palette.brand.onPrimary,
  '& .Mui-focusVisible:not(.MuiCard-root *)': {
    outlineColor: palette.brand.onPrimary,
  },
})) as typeof Box;
