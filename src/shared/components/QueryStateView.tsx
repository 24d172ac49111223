import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {QueryState} from '../api/queryState';
import {useAppNavigation} from '../routes/useAppNavigation';
import {styles} from '../styles/QueryStateView.styles';
import {ListSkeleton, type SkeletonVariant} from './ListSkeleton';
import {Notice} from './Notice';
import {StatusMessage} from './StatusMessage';

interface QueryStateViewProps<Data> {
  query: QueryState<Data>;
  skeletonCards: SkeletonVariant[];
  /** For one section of a screen: a failure is a notice instead of a full-height message. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

function NotFoundMessage(): ReactNode {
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

/** Renders a query's data, or else its loading, offline, error or not-found state. */
export function QueryStateView<Data>({
  query: {data, errorReason, refetch},
  skeletonCards,
  isInline = false,
  children,
}: QueryStateViewProps<Data>): ReactNode {
  const {t} = useTranslation();

  if (data !== undefined) {
    return children(data);
  }
  if (errorReason === null) {
    return <ListSkeleton cards={skeletonCards} />;
  }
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
  const retryAction = {label: t('common.retry'), onPress: () => void refetch()};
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
