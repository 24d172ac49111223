import type {ApiErrorReason} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppNavigation} from '../routes/useAppNavigation';
import {styles} from '../styles/LoadFailure.styles';
import {Notice} from './Notice';
import {StatusMessage} from './StatusMessage';

interface LoadFailureProps {
  errorReason: ApiErrorReason;
  /** For one section of a screen: a notice instead of a full-height message. */
  isInline?: boolean;
  onRetry: () => unknown;
}

function NotFoundMessage(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <StatusMessage
      illustration="hourglassDone"
      title={t('common.notFound.title')}
      description={t('common.notFound.description')}
      action={{
        label: t('common.notFound.action'),
        onPress: () => navigation.popTo('MainTabs', {screen: 'Home'}),
      }}
    />
  );
}

/** The offline, error or not-found state of a query without data. */
export function LoadFailure({
  errorReason,
  isInline = false,
  onRetry,
}: LoadFailureProps): ReactElement {
  const {t} = useTranslation();

  if (errorReason === 'not-found' && !isInline) {
    return <NotFoundMessage />;
  }

  const isOffline = errorReason === 'offline';
  const title = t(
    isOffline ? 'common.offline.title' : 'common.loadError.title',
  );
  const description = t(
    isOffline ? 'common.offline.description' : 'common.loadError.description',
  );
  const retryAction = {label: t('common.retry'), onPress: () => void onRetry()};
  if (isInline) {
    return (
      <View style={styles.inlineError}>
        <Notice
          icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
          title={title}
          message={description}
          action={retryAction}
        />
      </View>
    );
  }
  return (
    <StatusMessage
      illustration={isOffline ? 'electricPlug' : 'construction'}
      title={title}
      description={description}
      action={{...retryAction, icon: 'refresh'}}
    />
  );
}
