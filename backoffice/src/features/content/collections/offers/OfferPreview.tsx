import Checkroom from '@mui/icons-material/Checkroom';
import FavoriteBorder from '@mui/icons-material/FavoriteBorder';
import Language from '@mui/icons-material/Language';
import LocalOffer from '@mui/icons-material/LocalOffer';
import Movie from '@mui/icons-material/Movie';
import MusicNote from '@mui/icons-material/MusicNote';
import PlaceOutlined from '@mui/icons-material/PlaceOutlined';
import Restaurant from '@mui/icons-material/Restaurant';
import SportsBasketball from '@mui/icons-material/SportsBasketball';
import {
  Avatar,
  Box,
  Card,
  Stack,
  Typography,
  type SvgIcon,
} from '@mui/material';
import type {OfferCategory} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useMessages} from '../../../../shared/i18n/useMessages';
import {FieldValue} from '../../FieldValue';
import {PreviewCaption, PreviewTitle} from '../../preview/PreviewText';
import {RemoteImage} from '../../../../shared/components/RemoteImage';
import type {OfferValues} from './offerFormSchema';

const CATEGORY_ICONS: Record<OfferCategory, typeof SvgIcon> = {
  food: Restaurant,
  fashion: Checkroom,
  nightlife: MusicNote,
  cinema: Movie,
  sport: SportsBasketball,
  other: LocalOffer,
};

/** Cuts a notch into the left and the right edge. */
const NOTCH_MASK =
  'radial-gradient(circle 4px at 4px 50%, transparent 95%, currentColor) -4px 0';

/** Longer text takes the small badge. */
const MAX_SHORT_TEXT_LENGTH = 16;

function DiscountBadge({text}: {text: string}): ReactElement {
  return (
    <Typography
      variant="h4"
      component="p"
      noWrap
      sx={{
        position: 'absolute',
        bottom: 'calc(100% - 10px)',
        maxWidth: 'calc(100% - 32px)',
        height: '1.9em',
        fontSize: text.length > MAX_SHORT_TEXT_LENGTH ? 14 : 17,
        px: 1.75,
        pt: '0.41em',
        borderRadius: '8px',
        bgcolor: 'brand.accent',
        color: 'brand.onAccent',
        fontWeight: 700,
        mask: NOTCH_MASK,
      }}>
      {text}
    </Typography>
  );
}

export function OfferPreview(): ReactElement {
  const translate = useMessages();
  const offer = useWatch<OfferValues>();
  const category = offer.category || 'other';
  const CategoryIcon = CATEGORY_ICONS[category];
  const isOnline = offer.kind === 'online';
  const location = isOnline
    ? translate('choices.kind.online')
    : offer.branches?.[0]?.city;

  return (
    <Card sx={{position: 'relative'}}>
      <RemoteImage
        url={offer.imageUrl}
        width="100%"
        height={164}
        fallback={
          <CategoryIcon sx={{fontSize: 56, color: `brand.${category}`}} />
        }
      />
      <Avatar
        sx={{
          position: 'absolute',
          top: 12,
          right: 12,
          width: 36,
          height: 36,
          bgcolor: 'brand.surface',
          color: 'text.primary',
        }}>
        <FavoriteBorder fontSize="small" />
      </Avatar>
      <Box sx={{position: 'relative', p: 2, pb: 1.5}}>
        <DiscountBadge
          text={offer.discountText?.trim() || translate('fields.discountText')}
        />
        <PreviewTitle text={offer.title} />
        <Stack
          direction="row"
          sx={{justifyContent: 'space-between', gap: 1.5, mt: 0.25}}>
          <PreviewCaption Icon={CategoryIcon} iconColor={`brand.${category}`}>
            {offer.partnerId ? (
              <FieldValue name="partnerId" value={offer.partnerId} />
            ) : (
              translate('fields.partnerId')
            )}
          </PreviewCaption>
          {location && (
            <PreviewCaption
              Icon={isOnline ? Language : PlaceOutlined}
              iconColor="text.secondary">
              {location}
            </PreviewCaption>
          )}
        </Stack>
      </Box>
    </Card>
  );
}
