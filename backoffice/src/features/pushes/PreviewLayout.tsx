import {Box, Stack, Typography} from '@mui/material';
import type {PropsWithChildren, ReactElement} from 'react';
import {BrandSurface} from '../../shared/components/BrandSurface';
import {PhoneNotch} from '../../shared/components/PhoneNotch';
import {useMessages} from '../../shared/i18n/useMessages';
import {NotificationCard, type PushText} from './NotificationCard';

const LOCK_SCREEN_TIME = '16:30';

/** Puts `children` beside a phone's lock screen that shows the push. */
export function PreviewLayout({
  children,
  ...pushText
}: PropsWithChildren<PushText>): ReactElement {
  const translate = useMessages();

  return (
    <Box
      sx={{
        display: 'grid',
        gridTemplateColumns: {xs: 'minmax(0, 1fr)', lg: 'minmax(0, 1fr) 380px'},
        alignItems: 'start',
        gap: 4,
      }}>
      <Stack sx={{gap: 2.5}}>{children}</Stack>
      <Box
        component="figure"
        sx={{
          position: {lg: 'sticky'},
          top: 24,
          width: 380,
          maxWidth: '100%',
          mx: 'auto',
          my: 0,
        }}>
        <BrandSurface
          sx={{
            p: 1.5,
            pb: 14,
            border: 6,
            borderBottom: 0,
            borderColor: 'brand.phoneBezel',
            borderRadius: '48px 48px 0 0',
            mask: 'linear-gradient(to top, transparent, currentColor 96px)',
          }}>
          <PhoneNotch />
          <Typography
            aria-hidden
            align="center"
            sx={{
              my: 5,
              fontSize: '5rem',
              fontWeight: 600,
              letterSpacing: -2,
              lineHeight: 1,
            }}>
            {LOCK_SCREEN_TIME}
          </Typography>
          <NotificationCard {...pushText} />
        </BrandSurface>
        <Typography
          component="figcaption"
          variant="caption"
          color="textSecondary"
          align="center">
          {translate('pushes.preview.label')}
        </Typography>
      </Box>
    </Box>
  );
}
