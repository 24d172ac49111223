import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOffline} from '@/shared/api/useIsOffline';
import {AppText} from '@/shared/components/AppText';
import {Button} from '@/shared/components/Button';
import {Notice} from '@/shared/components/Notice';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {useCodeRequest} from '../hooks/useCodeRequest';
import {useIssuedCodes} from '../hooks/useIssuedCodes';

export function ExpiredTicketActions({
  offerId,
}: {
  offerId: string;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const {activeCode} = useIssuedCodes(offerId);

  // Navigating to the current route replaces its parameters.
  const showTicket = (redemptionId: string): void =>
    navigation.navigate('Redemption', {redemptionId});
  const {requestCode, isRequesting, errorMessage} = useCodeRequest(
    offerId,
    showTicket,
  );

  if (activeCode) {
    return (
      <Button
        label={t('redemptions.ticket.showNewCode')}
        variant="onBrand"
        icon="qrcode"
        onPress={() => showTicket(activeCode.id)}
      />
    );
  }
  return (
    <>
      {errorMessage !== undefined && (
        <Notice tone="danger" message={errorMessage} />
      )}
      {isOffline && errorMessage === undefined && (
        <AppText variant="caption" color="onPrimary" isCentered>
          {t('redemptions.hints.offline')}
        </AppText>
      )}
      <Button
        label={t('redemptions.ticket.newCode')}
        variant="onBrand"
        icon="refresh"
        isDisabled={isOffline}
        isLoading={isRequesting}
        onPress={requestCode}
      />
    </>
  );
}
