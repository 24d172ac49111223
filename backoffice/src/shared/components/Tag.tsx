import {Box} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';

const TONE_COLORS = {
  neutral: {bgcolor: 'brand.surfaceMuted', color: 'brand.textSecondary'},
  primary: {bgcolor: 'brand.primaryContainer', color: 'brand.primaryText'},
  success: {bgcolor: 'brand.successContainer', color: 'brand.success'},
  danger: {bgcolor: 'brand.dangerContainer', color: 'brand.danger'},
  inverse: {bgcolor: 'brand.inverseSurface', color: 'brand.onInverseSurface'},
};

export type TagTone = keyof typeof TONE_COLORS;

interface TagProps {
  tone?: TagTone;
  children: ReactNode;
}

export function Tag({tone = 'neutral', children}: TagProps): ReactElement {
  return (
    <Box
      component="span"
      sx={{
        ...TONE_COLORS[tone],
        display: 'inline-flex',
        alignItems: 'center',
        gap: 0.5,
        px: 1,
        py: 0.5,
        borderRadius: '8px',
        fontSize: '0.75rem',
        fontWeight: 600,
        lineHeight: 4 / 3,
        whiteSpace: 'nowrap',
      }}>
      {children}
    </Box>
  );
}
