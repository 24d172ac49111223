import {Box, Card, Typography} from '@mui/material';
import type {PushCampaign} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useMessages} from '../../shared/i18n/useMessages';
import appIconUrl from './app-icon.webp';

export type PushText = Pick<PushCampaign, 'title' | 'message'>;

export function NotificationCard({title, message}: PushText): ReactElement {
  const translate = useMessages();

  return (
    <Card
      sx={{
        display: 'flex',
        flexShrink: 0,
        gap: 1.25,
        p: 1.5,
        bgcolor: 'brand.background',
        boxShadow: 'none',
      }}>
      <Box
        component="img"
        src={appIconUrl}
        alt=""
        sx={{width: 40, height: 40, borderRadius: '10px'}}
      />
      <Box sx={{flex: 1, overflowWrap: 'anywhere'}}>
        <Typography
          variant="caption"
          color="textSecondary"
          sx={{float: 'right', ml: 1}}>
          {translate('pushes.preview.now')}
        </Typography>
        <Typography variant="subtitle2">
          {title.trim() || translate('pushes.form.title')}
        </Typography>
        <Typography variant="body2" sx={{whiteSpace: 'pre-line'}}>
          {message.trim() || translate('pushes.form.message')}
        </Typography>
      </Box>
    </Card>
  );
}
