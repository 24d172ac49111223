import type {PushTarget} from '@zuckerl/contracts';
import {useEffect, useEffectEvent, useState} from 'react';
import {useInvalidateQueries} from '@/shared/api/useInvalidateQueries';
import {usePreference} from '@/shared/preferences/usePreference';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {useServices} from '@/shared/services/appServices';
import type {PushMessage} from '@/shared/services/pushGateway';
import {parsePushLink} from '../utils/parsePushLink';

const BANNER_DURATION_MS = 10_000;

export type ReceivedPush = PushTarget & Pick<PushMessage, 'title' | 'message'>;

interface PushMessages {
  /** The foreground push that the banner shows. */
  receivedPush: ReceivedPush | null;
  openTarget: (target: PushTarget) => void;
  dismissPush: () => void;
}

export function usePushMessages(): PushMessages {
  const {pushGateway} = useServices();
  const navigation = useAppNavigation();
  const invalidateQueries = useInvalidateQueries();
  const hasCompletedOnboarding = usePreference('hasCompletedOnboarding');
  const [receivedPush, setReceivedPush] = useState<ReceivedPush | null>(null);

  function refreshContent({collectionName}: PushTarget): void {
    void (collectionName === 'offers'
      ? invalidateQueries('listOffers', 'getOffer')
      : invalidateQueries('listContests', 'getContest'));
  }

  function openTarget({collectionName, recordId}: PushTarget): void {
    setReceivedPush(null);
    if (collectionName === 'offers') {
      navigation.navigate('OfferDetail', {offerId: recordId}, {pop: true});
    } else {
      navigation.navigate('ContestDetail', {contestId: recordId}, {pop: true});
    }
  }

  const onReceive = useEffectEvent(
    ({deepLink, title, message}: PushMessage) => {
      const target = parsePushLink(deepLink);
      if (target) {
        refreshContent(target);
        setReceivedPush({...target, title, message});
      }
    },
  );

  const onTap = useEffectEvent((deepLink: string) => {
    const target = parsePushLink(deepLink);
    if (target) {
      refreshContent(target);
      openTarget(target);
    }
  });

  // The detail screens exist only after the onboarding. Until then the gateway keeps a tap.
  useEffect(() => {
    if (!hasCompletedOnboarding) {
      return undefined;
    }
    const subscriptions = [
      pushGateway.onReceive(push => onReceive(push)),
      pushGateway.onTap(deepLink => onTap(deepLink)),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [hasCompletedOnboarding, pushGateway]);

  useEffect(() => {
    if (!receivedPush) {
      return undefined;
    }
    const timer = setTimeout(() => setReceivedPush(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [receivedPush]);

  return {receivedPush, openTarget, dismissPush: () => setReceivedPush(null)};
}
