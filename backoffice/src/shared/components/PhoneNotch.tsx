import {Box} from '@mui/material';
import type {ReactElement} from 'react';

export function PhoneNotch(): ReactElement {
  return (
    <Box
      sx={{
        width: 96,
        height: 26,
        mx: 'auto',
        borderRadius: '13px',
        bgcolor: 'brand.phoneBezel',
      }}
    />
  );
}
