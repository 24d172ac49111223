import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryStateView} from '@/shared/components/QueryStateView';
import {Screen} from '@/shared/components/Screen';
import {SignInPrompt} from '@/shared/components/SignInPrompt';
import {StatusMessage} from '@/shared/components/StatusMessage';
import type {RootScreenProps} from '@/shared/routes/routeParams';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {useSession} from '@/shared/session/useSession';
import {RedemptionTicket} from '../components/RedemptionTicket';
import {useRedemption} from '../hooks/useRedemption';

function RedemptionContent({
  redemptionId,
}: {
  redemptionId: string;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useRedemption(redemptionId);

  if (query.data) {
    return <RedemptionTicket redemption={query.data} />;
  }
  // A link with a malformed id is refused as an invalid request.
  const isUnknownCode =
    query.errorReason === 'not-found' ||
    query.errorReason === 'invalid-request';
  return (
    <Screen kind="modal" title={t('redemptions.ticket.title')}>
      {isUnknownCode ? (
        <StatusMessage
          illustration="magnifyingGlassTiltedLeft"
          title={t('redemptions.ticket.notFoundTitle')}
          description={t('redemptions.ticket.notFoundDescription')}
          action={{
            label: t('redemptions.list.title'),
            onPress: () => navigation.popTo('MyRedemptions'),
          }}
        />
      ) : (
        <QueryStateView query={query} skeletonCards={['compact', 'cover']}>
          {() => null}
        </QueryStateView>
      )}
    </Screen>
  );
}

export function RedemptionScreen({
  route,
}: RootScreenProps<'Redemption'>): ReactElement {
  const {t} = useTranslation();
  const {isSignedIn} = useSession();
  const {redemptionId} = route.params;

  if (!isSignedIn) {
    return (
      <Screen kind="modal" title={t('redemptions.ticket.title')}>
        <SignInPrompt description={t('redemptions.ticket.guest')} />
      </Screen>
    );
  }
  return <RedemptionContent key={redemptionId} redemptionId={redemptionId} />;
}
