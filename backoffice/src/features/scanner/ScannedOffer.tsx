import {Card, Divider, Typography} from '@mui/material';
import type {Scan} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useMessages} from '../../shared/i18n/useMessages';

const LONG_DISCOUNT_LENGTH = 30;
/** Cuts a notch into the left and the right edge. */
const NOTCH_MASK =
  'radial-gradient(circle 6px at 6px 50%, transparent 95%, currentColor) -6px 0';

export function ScannedOffer({offer}: Pick<Scan, 'offer'>): ReactElement {
  const translate = useMessages();

  return (
    <Card
      sx={{
        flexShrink: 0,
        width: '100%',
        mt: 2,
        p: 2.5,
        overflowWrap: 'anywhere',
        textAlign: 'left',
      }}>
      <Typography
        variant={offer.discountText.length > LONG_DISCOUNT_LENGTH ? 'h4' : 'h2'}
        component="p"
        sx={{
          width: 'fit-content',
          mb: 1.5,
          px: 2.5,
          pt: '11px',
          pb: '5px',
          borderRadius: '12px',
          bgcolor: 'brand.accent',
          color: 'brand.onAccent',
          mask: NOTCH_MASK,
        }}>
        {offer.discountText}
      </Typography>
      <Typography variant="h3">{offer.title}</Typography>
      {offer.conditions && (
        <>
          <Divider
            sx={{my: 1.5, borderBottomWidth: 2, borderStyle: 'dashed'}}
          />
          <Typography variant="caption" color="textSecondary">
            {translate('fields.conditions')}
          </Typography>
          <Typography sx={{whiteSpace: 'pre-line'}}>
            {offer.conditions}
          </Typography>
        </>
      )}
    </Card>
  );
}
