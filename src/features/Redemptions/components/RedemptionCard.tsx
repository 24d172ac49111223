import type {Redemption} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CompactCard} from '@/shared/components/CompactCard';
import {Tag, TagRow} from '@/shared/components/Tag';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {formatCountdown} from '@/shared/utils/formatCountdown';
import {useCountdown} from '../hooks/useCountdown';
import {useIssuedCodes} from '../hooks/useIssuedCodes';

const STATUS_TAGS = {
  active: {tone: 'primary', icon: 'qrcode'},
  used: {tone: 'success', icon: 'check-circle'},
  expired: {tone: 'neutral', icon: 'timer-sand-complete'},
} as const;

function CountdownTag({expiresAt}: {expiresAt: string}): ReactElement {
  return (
    <Tag
      tone="primary"
      icon="timer-outline"
      label={formatCountdown(useCountdown(expiresAt))}
    />
  );
}

export function RedemptionCard({
  redemption,
}: {
  redemption: Redemption;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatRelativeDay} = useFormatters();
  const {id, offerId, offer, createdAt, expiresAt} = redemption;
  // The stored copy also reflects an expiry or a scan since the list was loaded.
  const {status} =
    useIssuedCodes(offerId).codes.find(code => code.id === id) ?? redemption;
  const statusLabel = t(`redemptions.status.${status}`);
  const dayLabel = formatRelativeDay(createdAt);

  return (
    <CompactCard
      image={{url: offer.imageUrl, category: offer.category}}
      overline={
        <TagRow>
          <Tag {...STATUS_TAGS[status]} label={statusLabel} />
          {status === 'active' ? (
            <CountdownTag expiresAt={expiresAt} />
          ) : (
            <Tag label={dayLabel} />
          )}
        </TagRow>
      }
      title={offer.title}
      caption={`${offer.partnerName} · ${offer.discountText}`}
      accessibilityLabel={[
        offer.title,
        offer.partnerName,
        statusLabel,
        dayLabel,
      ].join(', ')}
      onPress={() => navigation.navigate('Redemption', {redemptionId: id})}
    />
  );
}
