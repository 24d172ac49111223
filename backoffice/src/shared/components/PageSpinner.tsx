import {Box, CircularProgress} from '@mui/material';
import type {ReactElement} from 'react';
import {useMessages} from '../i18n/useMessages';

export function PageSpinner(): ReactElement {
  const translate = useMessages();

  return (
    <Box sx={{display: 'grid', placeItems: 'center', minHeight: '70dvh'}}>
      <CircularProgress aria-label={translate('common.loading')} />
    </Box>
  );
}
