import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RedeemActions} from '@/features/Redemptions';
import {AddToTodoButton} from '@/features/Todo';
import type {QueryState} from '@/shared/api/queryState';
import {AppText} from '@/shared/components/AppText';
import {DetailLayout} from '@/shared/components/DetailLayout';
import {DiscountBadge} from '@/shared/components/DiscountBadge';
import {Notice} from '@/shared/components/Notice';
import {useSession} from '@/shared/session/useSession';
import type {LoadedOffer} from '../../hooks/useOffer';
import {styles} from '../../styles/OfferDetail.styles';
import {SaveButton} from '../SaveButton';
import {BranchSection} from './BranchSection';
import {OfferAttributes} from './OfferAttributes';
import {OfferHeading} from './OfferHeading';
import {OnlineCode, OpenShopButton} from './OnlineActions';
import {ShareButton} from './ShareButton';

const HERO_HEIGHT = 308;
/** The badge has one line, so a longer discount text is shown in a box that wraps. */
const MAX_BADGE_TEXT_LENGTH = 16;

interface OfferDetailContentProps {
  offer: LoadedOffer;
  query: QueryState<LoadedOffer>;
}

function FullDiscount({text}: {text: string}): ReactElement {
  if (text.length <= MAX_BADGE_TEXT_LENGTH) {
    return <DiscountBadge text={text} size="large" />;
  }
  return (
    <View style={styles.longDiscount}>
      <AppText variant="cardTitle" color="onAccent">
        {text}
      </AppText>
    </View>
  );
}

export function OfferDetailContent({
  offer,
  query,
}: OfferDetailContentProps): ReactElement {
  const {t} = useTranslation();
  const {isSignedIn} = useSession();
  const {summary, detail} = offer;
  const isInStore = summary.kind === 'in_store';
  // Until the first response after a sign-in, `detail` is the guest's copy.
  const userRedemptionCount =
    isSignedIn && query.updatedAt > 0 ? detail?.userRedemptionCount : undefined;
  const hasLoadError =
    !detail && query.errorReason !== null && query.errorReason !== 'offline';

  return (
    <DetailLayout
      title={summary.title}
      hero={{url: summary.imageUrl, category: summary.category}}
      heroHeight={HERO_HEIGHT}
      badge={<FullDiscount text={summary.discountText} />}
      actions={
        <>
          <ShareButton offer={summary} />
          <SaveButton offer={summary} size={44} />
        </>
      }
      footer={
        isInStore ? (
          <RedeemActions
            offer={summary}
            userRedemptionCount={userRedemptionCount}
          />
        ) : (
          <OpenShopButton offer={summary} />
        )
      }
      updatedAt={query.updatedAt}>
      <OfferHeading offer={summary} />
      {hasLoadError && (
        <Notice
          icon="alert-circle-outline"
          message={t('offers.detail.incomplete')}
          action={{
            label: t('common.retry'),
            onPress: () => void query.refetch(),
          }}
        />
      )}
      {!isInStore && summary.onlineCode ? (
        <OnlineCode code={summary.onlineCode} />
      ) : null}
      <OfferAttributes
        offer={offer}
        userRedemptionCount={userRedemptionCount}
      />
      {isInStore && <BranchSection offer={offer} />}
      <AddToTodoButton
        title={summary.title}
        deadline={summary.validTo}
        source={{kind: 'offer', id: summary.id}}
      />
    </DetailLayout>
  );
}
