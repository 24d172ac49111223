import {alpha, Box, Stack, Typography} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import candyUrl from '../illustrations/candy.webp';

interface StatusMessageProps {
  title: string;
  description?: string;
  illustrationUrl?: string;
  action?: ReactNode;
}

/** An empty, error or not-found state. */
export function StatusMessage({
  title,
  description,
  illustrationUrl = candyUrl,
  action,
}: StatusMessageProps): ReactElement {
  return (
    <Stack
      role="status"
      sx={{
        alignItems: 'center',
        maxWidth: 460,
        mx: 'auto',
        px: 2,
        py: 7,
        textAlign: 'center',
        textWrap: 'balance',
      }}>
      <Box
        sx={({palette: {brand}}) => ({
          display: 'flex',
          mb: 4.5,
          p: 2.5,
          borderRadius: '50%',
          bgcolor: alpha(brand.secondary, 0.3),
          boxShadow: `0 0 0 16px ${alpha(brand.secondary, 0.12)}`,
        })}>
        <img src={illustrationUrl} alt="" width={96} height={96} />
      </Box>
      <Typography variant="h2">{title}</Typography>
      {description && (
        <Typography color="textSecondary" sx={{mt: 0.5}}>
          {description}
        </Typography>
      )}
      {action && <Box sx={{mt: 3}}>{action}</Box>}
    </Stack>
  );
}
