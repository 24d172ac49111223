import type {PollOption, PollResults} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {QueryState} from '@/shared/api/queryState';
import {AppText} from '@/shared/components/AppText';
import {Button} from '@/shared/components/Button';
import {Notice} from '@/shared/components/Notice';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {useSession} from '@/shared/session/useSession';
import {styles} from '../styles/PollResultList.styles';
import {PollResultRow} from './PollResultRow';

interface PollResultListProps {
  options: PollOption[];
  query: QueryState<PollResults>;
}

/** A poll's bars, or else its guest, error or loading state. */
export function PollResultList({
  options,
  query: {data: results, errorReason, refetch},
}: PollResultListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isSignedIn} = useSession();

  if (!isSignedIn) {
    return (
      <Button
        variant="tonal"
        icon="lock-outline"
        label={t('polls.signInForResults')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  if (results) {
    return (
      <View role="list" style={styles.list}>
        {results.options.map(({id, label, percentage}, index) => (
          <PollResultRow
            key={id}
            label={label}
            percentage={percentage}
            isOwnVote={id === results.votedOptionId}
            index={index}
          />
        ))}
      </View>
    );
  }
  if (errorReason) {
    return (
      <Notice
        message={t(
          errorReason === 'offline'
            ? 'polls.resultsOffline'
            : 'polls.resultsFailed',
        )}
        action={{label: t('common.retry'), onPress: () => void refetch()}}
      />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}>
      {options.map(({id, label}) => (
        <View key={id} style={styles.skeletonRow}>
          <AppText variant="bodyMedium" color="textSecondary">
            {label}
          </AppText>
          <View style={styles.skeletonTrack} />
        </View>
      ))}
    </View>
  );
}
