import {Box, Typography} from '@mui/material';
import type {Draw} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';

export function DrawLog({draw}: {draw: Draw}): ReactElement {
  const translate = useMessages();
  const {formatDateTime, formatNumber} = useFormatters();
  const events = [
    {...draw, label: translate('draws.log.draw')},
    ...draw.redraws.map(redraw => ({
      ...redraw,
      label: translate('draws.log.redraw', {
        reason: translate(`draws.redraw.reasons.${redraw.reason}`),
      }),
    })),
  ];

  return (
    <Box
      component="ol"
      aria-label={translate('draws.log.title')}
      sx={{
        display: 'grid',
        gap: 0.75,
        m: 0,
        p: 2,
        borderRadius: '12px',
        bgcolor: 'brand.background',
        listStyle: 'none',
      }}>
      {events.map(({label, drawnAt, drawnBy, entryCount}) => (
        <Typography
          key={drawnAt}
          component="li"
          variant="caption"
          color="textSecondary"
          sx={{overflowWrap: 'anywhere'}}>
          <Box
            component="span"
            sx={{mr: 1, color: 'text.primary', fontWeight: 600}}>
            {label}
          </Box>
          {translate('draws.log.details', {
            time: formatDateTime(drawnAt),
            smart_count: entryCount,
            count: formatNumber(entryCount),
            editor: drawnBy ?? translate('draws.deletedAccount'),
          })}
        </Typography>
      ))}
    </Box>
  );
}
