import {buildDeepLink, type OfferSummary} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/shared/components/IconButton';
import {useServices} from '@/shared/services/appServices';

export function ShareButton({
  offer: {id, title, discountText, partnerName},
}: {
  offer: OfferSummary;
}): ReactElement {
  const {t} = useTranslation();
  const {shareText, showSnackbar, operatorLinks} = useServices();

  function shareOffer(): void {
    const text = t('offers.detail.shareText', {
      title,
      discountText,
      partnerName,
      link: buildDeepLink({collectionName: 'offers', recordId: id}),
      storeUrl: operatorLinks.storeUrl,
    });
    shareText(text).catch(() => showSnackbar(t('common.errors.unknown')));
  }

  return (
    <IconButton
      icon="share-variant-outline"
      label={t('common.share')}
      onPress={shareOffer}
    />
  );
}
