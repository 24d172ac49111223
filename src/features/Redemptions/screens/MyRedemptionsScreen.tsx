import type {Redemption} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from '@/shared/components/PagedList';
import {Screen} from '@/shared/components/Screen';
import {SignInPrompt} from '@/shared/components/SignInPrompt';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {useSession} from '@/shared/session/useSession';
import {RedemptionCard} from '../components/RedemptionCard';
import {useRedemptionList} from '../hooks/useRedemptionList';

function renderRedemption(redemption: Redemption): ReactElement {
  return <RedemptionCard redemption={redemption} />;
}

export function MyRedemptionsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isSignedIn} = useSession();
  const query = useRedemptionList();

  return (
    <Screen title={t('redemptions.list.title')} updatedAt={query.updatedAt}>
      {isSignedIn ? (
        <PagedList
          query={query}
          renderItem={renderRedemption}
          cardVariant="compact"
          emptyMessage={{
            illustration: 'ticket',
            title: t('redemptions.list.emptyTitle'),
            description: t('redemptions.list.emptyDescription'),
            action: {
              label: t('redemptions.list.browseOffers'),
              onPress: () => navigation.popTo('MainTabs', {screen: 'Offers'}),
            },
          }}
        />
      ) : (
        <SignInPrompt description={t('redemptions.list.guest')} />
      )}
    </Screen>
  );
}
