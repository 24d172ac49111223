import {Box, Typography} from '@mui/material';
import type {ContentCollectionName} from '@zuckerl/contracts';
import type {ReactElement, ReactNode} from 'react';
import {PhoneNotch} from '../../../shared/components/PhoneNotch';
import {useMessages} from '../../../shared/i18n/useMessages';

interface PhoneFrameProps {
  collectionName: ContentCollectionName;
  children: ReactNode;
}

/** The top of a phone screen, sized so that a card is 350 px wide as in the app. */
export function PhoneFrame({
  collectionName,
  children,
}: PhoneFrameProps): ReactElement {
  const translate = useMessages();

  return (
    <Box
      component="section"
      aria-label={translate('preview.title')}
      sx={{
        position: {lg: 'sticky'},
        top: 24,
        flexShrink: 0,
        width: 394,
        maxWidth: '100%',
        mx: 'auto',
      }}>
      <Box
        sx={{
          px: 2,
          pt: 1.5,
          pb: 8,
          border: 6,
          borderBottom: 0,
          borderColor: 'brand.phoneBezel',
          borderRadius: '48px 48px 0 0',
          mask: 'linear-gradient(to top, transparent, currentColor 56px)',
        }}>
        <PhoneNotch />
        <Typography variant="h2" component="p" sx={{mt: 2, mb: 1.5}}>
          {translate(`pages.${collectionName}`)}
        </Typography>
        {children}
      </Box>
      <Typography
        variant="caption"
        component="p"
        color="textSecondary"
        align="center"
        sx={{mt: -3}}>
        {translate('preview.title')}
      </Typography>
    </Box>
  );
}
