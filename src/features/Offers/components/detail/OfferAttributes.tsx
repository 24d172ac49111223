import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AttributeList, AttributeRow} from '@/shared/components/AttributeList';
import {useFormatters} from '@/shared/i18n/useFormatters';
import type {LoadedOffer} from '../../hooks/useOffer';

interface OfferAttributesProps {
  offer: LoadedOffer;
  /** Undefined for a guest, and until the user's own count has loaded. */
  userRedemptionCount: number | undefined;
}

export function OfferAttributes({
  offer: {summary, detail},
  userRedemptionCount,
}: OfferAttributesProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate, formatShortDate, formatNumber} = useFormatters();
  const {
    validFrom,
    validTo,
    conditions,
    kind,
    maxRedemptionsPerUser: limit,
  } = detail ?? summary;

  const endYear = validTo.slice(0, 4);
  const validityText = validFrom.startsWith(endYear)
    ? `${formatShortDate(validFrom)} – ${formatShortDate(validTo)} ${endYear}`
    : `${formatDate(validFrom)} – ${formatDate(validTo)}`;
  const limitText =
    userRedemptionCount === undefined
      ? t('offers.detail.redemptionLimit', {limit})
      : t('offers.detail.ownRedemptions', {used: userRedemptionCount, limit});
  const totalText =
    detail &&
    t('offers.detail.totalRedemptions', {
      total: formatNumber(detail.redemptionCount),
    });

  return (
    <AttributeList>
      <AttributeRow
        icon="calendar-blank-outline"
        label={t('offers.detail.validity')}
        value={validityText}
      />
      {conditions !== '' && (
        <AttributeRow
          icon="text-box-outline"
          label={t('offers.detail.conditions')}
          value={conditions}
        />
      )}
      {kind === 'in_store' && (
        <AttributeRow
          icon="ticket-confirmation-outline"
          label={t('offers.detail.redemptions')}
          value={totalText ? `${totalText} · ${limitText}` : limitText}
        />
      )}
    </AttributeList>
  );
}
