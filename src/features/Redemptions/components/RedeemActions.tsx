import type {OfferDetail} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useIsOffline} from '@/shared/api/useIsOffline';
import {AppText} from '@/shared/components/AppText';
import {Button} from '@/shared/components/Button';
import {Notice} from '@/shared/components/Notice';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {useSession} from '@/shared/session/useSession';
import {useCodeRequest} from '../hooks/useCodeRequest';
import {useConsumedCodeCount} from '../hooks/useConsumedCodeCount';
import {useIssuedCodes} from '../hooks/useIssuedCodes';
import {useServerTime} from '../hooks/useServerTime';
import {styles} from '../styles/RedeemActions.styles';

/** Two buttons share a row only while each gets this width, scaled with the font. */
const MIN_BUTTON_WIDTH = 130;

interface RedeemActionsProps {
  offer: Pick<OfferDetail, 'id' | 'maxRedemptionsPerUser' | 'expiresAt'>;
  /** From `getOffer`; undefined until it has loaded. */
  userRedemptionCount: number | undefined;
}

/** The footer of an in-store offer. */
export function RedeemActions({
  offer,
  userRedemptionCount,
}: RedeemActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {fontScale} = useWindowDimensions();
  const {isSignedIn} = useSession();
  const isOffline = useIsOffline();
  const {activeCode} = useIssuedCodes(offer.id);
  const isAtLimit =
    useConsumedCodeCount(offer.id, userRedemptionCount) >=
    offer.maxRedemptionsPerUser;
  const hasEnded =
    useServerTime([offer.expiresAt]) >= new Date(offer.expiresAt);
  const isRedeemable = !isAtLimit && !hasEnded;

  const openTicket = (redemptionId: string): void =>
    navigation.navigate('Redemption', {redemptionId});
  const {requestCode, isRequesting, errorMessage} = useCodeRequest(
    offer.id,
    openTicket,
  );

  function getLabel(): string {
    if (isAtLimit) {
      return t('redemptions.alreadyRedeemed');
    }
    return t(hasEnded ? 'redemptions.offerEnded' : 'redemptions.redeem');
  }

  function getHint(): string | undefined {
    if (isRedeemable) {
      return t(
        isOffline ? 'redemptions.hints.offline' : 'redemptions.hints.lifetime',
      );
    }
    return activeCode && !hasEnded
      ? t('redemptions.hints.replacement')
      : undefined;
  }

  const hint = errorMessage === undefined ? getHint() : undefined;
  const buttonStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_BUTTON_WIDTH * fontScale,
  };

  return (
    <View style={styles.actions}>
      {errorMessage !== undefined && (
        <Notice tone="danger" message={errorMessage} />
      )}
      {hint !== undefined && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {hint}
        </AppText>
      )}
      <View style={styles.buttons}>
        <Button
          label={getLabel()}
          variant={activeCode ? 'tonal' : 'primary'}
          icon={isRedeemable && !activeCode ? 'qrcode' : undefined}
          isDisabled={!isRedeemable || isOffline}
          isLoading={isRequesting}
          onPress={
            isSignedIn ? requestCode : () => navigation.navigate('SignIn')
          }
          containerStyle={buttonStyle}
        />
        {activeCode && (
          <Button
            label={t('redemptions.showCode')}
            icon="qrcode"
            onPress={() => openTicket(activeCode.id)}
            containerStyle={buttonStyle}
          />
        )}
      </View>
    </View>
  );
}
