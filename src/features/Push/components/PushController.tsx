import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '@/shared/services/appServices';
import {usePushMessages} from '../hooks/usePushMessages';
import {usePushRegistration} from '../hooks/usePushRegistration';
import {PushBanner} from './PushBanner';

/** Registers the phone for pushes, and shows and opens them. Mount it over the ready navigator. */
export function PushController(): ReactElement | null {
  const {t} = useTranslation();
  const {pushGateway} = useServices();

  useEffect(() => {
    void pushGateway.setChannelNames({
      offers: t('push.channels.offers'),
      contests: t('push.channels.contests'),
    });
  }, [pushGateway, t]);

  usePushRegistration();
  const {receivedPush, openTarget, dismissPush} = usePushMessages();

  return (
    receivedPush && (
      <PushBanner
        push={receivedPush}
        onOpen={() => openTarget(receivedPush)}
        onDismiss={dismissPush}
      />
    )
  );
}
