import type {PublicPoll} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Card} from '@/shared/components/Card';
import {Tag, TagRow} from '@/shared/components/Tag';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useSession} from '@/shared/session/useSession';
import {usePollState} from '../hooks/usePollState';
import {styles} from '../styles/PollCard.styles';
import {PollBallot} from './PollBallot';
import {PollBanner} from './PollBanner';
import {PollResultList} from './PollResultList';

interface PollCardProps {
  poll: PublicPoll;
  /** Without it, the question of a poll that awaits the user's vote stands on a banner. */
  isCompact?: boolean;
}

export function PollCard({
  poll,
  isCompact = false,
}: PollCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {userId} = useSession();
  const {hasClosed, hasVoted, deadlineLabel, resultsQuery} = usePollState(poll);
  const canVote = !hasClosed && !hasVoted;
  const hasBanner = canVote && !isCompact;
  const totalVotes = resultsQuery.data?.totalVotes;

  return (
    <Card>
      <View role="group" aria-label={poll.question}>
        {hasBanner && (
          <PollBanner question={poll.question} deadlineLabel={deadlineLabel} />
        )}
        <View style={styles.body}>
          {!canVote && (
            <View style={styles.status}>
              <TagRow>
                {hasVoted && (
                  <Tag tone="success" icon="check" label={t('polls.voted')} />
                )}
                <Tag label={deadlineLabel} />
              </TagRow>
              {totalVotes !== undefined && (
                <AppText variant="caption" color="textSecondary">
                  {t('polls.voteCount', {
                    count: totalVotes,
                    formattedCount: formatNumber(totalVotes),
                  })}
                </AppText>
              )}
            </View>
          )}
          {!hasBanner && (
            <AppText
              variant={isCompact ? 'cardTitle' : 'heading'}
              role="heading">
              {poll.question}
            </AppText>
          )}
          {/* The key discards the previous user's pending vote and error. */}
          {canVote ? (
            <PollBallot key={userId} poll={poll} />
          ) : (
            <PollResultList options={poll.options} query={resultsQuery} />
          )}
        </View>
      </View>
    </Card>
  );
}
