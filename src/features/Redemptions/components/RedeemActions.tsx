import type {OfferDetail} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useIsOffline} from '@/shared/api/useIsOffline';
import {AppText} from '@/shared/components/AppText';
import {Button} from '@/shared/components/Button';
import {Notice} from '@/shared/components/Notice';
import {useIsSmallScreen} from '@/shared/hooks/useIsSmallScreen';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {useSession} from '@/shared/session/useSession';
import {useCodeRequest} from '../hooks/useCodeRequest';
import {useConsumedCodeCount} from '../hooks/useConsumedCodeCount';
import {useIssuedCodes} from '../hooks/useIssuedCodes';
import {styles} from '../styles/RedeemActions.styles';

/** Two buttons share a row only while each gets this width, scaled with the font. */
const MIN_BUTTON_WIDTH = 130;

interface RedeemActionsProps {
  offer: Pick<OfferDetail, 'id' | 'maxRedemptionsPerUser'>;
  /** From `getOffer`; undefined until it has loaded. */
  userRedemptionCount: number | undefined;
}

/** The footer of an in-store offer that has not ended. */
export function RedeemActions({
  offer,
  userRedemptionCount,
}: RedeemActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {fontScale} = useWindowDimensions();
  const isSmallScreen = useIsSmallScreen();
  const {isSignedIn} = useSession();
  const isOffline = useIsOffline();
  const {activeCode} = useIssuedCodes(offer.id);
  const isAtLimit =
    useConsumedCodeCount(offer.id, userRedemptionCount) >=
    offer.maxRedemptionsPerUser;

  const openTicket = (redemptionId: string): void =>
    navigation.navigate('Redemption', {redemptionId});
  const {requestCode, isRequesting, errorMessage} = useCodeRequest(
    offer.id,
    openTicket,
  );

  function getHint(): string | undefined {
    if (!isAtLimit) {
      return t(
        isOffline ? 'redemptions.hints.offline' : 'redemptions.hints.lifetime',
      );
    }
    return activeCode ? t('redemptions.hints.replacement') : undefined;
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
        <AppText
          variant="caption"
          maxFontSizeMultiplier={1.4}
          color="textSecondary"
          isCentered>
          {hint}
        </AppText>
      )}
      <View style={styles.buttons}>
        <Button
          label={t(
            isAtLimit ? 'redemptions.alreadyRedeemed' : 'redemptions.redeem',
          )}
          variant={activeCode ? 'tonal' : 'primary'}
          icon={isAtLimit || activeCode ? undefined : 'qrcode'}
          isDisabled={isAtLimit || isOffline}
          isLoading={isRequesting}
          onPress={
            isSignedIn ? requestCode : () => navigation.navigate('SignIn')
          }
          containerStyle={buttonStyle}
        />
        {activeCode && (
          <Button
            label={t('redemptions.showCode')}
            icon={isSmallScreen ? undefined : 'qrcode'}
            onPress={() => openTicket(activeCode.id)}
            containerStyle={buttonStyle}
          />
        )}
      </View>
    </View>
  );
}
