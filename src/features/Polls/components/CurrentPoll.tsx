import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePagedQuery} from '@/shared/api/usePagedQuery';
import {EmptySectionCard} from '@/shared/components/EmptySectionCard';
import {QueryStateView} from '@/shared/components/QueryStateView';
import {usePollClock} from '../hooks/usePollClock';
import {styles} from '../styles/CurrentPoll.styles';
import {hasPollClosed} from '../utils/hasPollClosed';
import {PollCard} from './PollCard';

/** The open poll that opened last, with the screen's horizontal padding. */
export function CurrentPoll(): ReactElement {
  const {t} = useTranslation();
  const query = usePagedQuery('listPolls', {});
  const currentTime = usePollClock(query.data ?? []);
  const currentPoll = query.data?.find(
    poll => !hasPollClosed(poll, currentTime),
  );

  return (
    <QueryStateView query={query} skeletonCards={['text']} isInline>
      {() =>
        currentPoll ? (
          <View style={styles.slot}>
            <PollCard key={currentPoll.id} poll={currentPoll} isCompact />
          </View>
        ) : (
          <EmptySectionCard
            illustration="ballotBoxWithBallot"
            title={t('polls.empty.title')}
            caption={t('polls.empty.description')}
          />
        )
      }
    </QueryStateView>
  );
}
