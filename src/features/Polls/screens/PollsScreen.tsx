import type {PublicPoll} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useInvalidateQueries} from '@/shared/api/useInvalidateQueries';
import {usePagedQuery} from '@/shared/api/usePagedQuery';
import {PagedList} from '@/shared/components/PagedList';
import {Screen} from '@/shared/components/Screen';
import {PollCard} from '../components/PollCard';

function renderPoll(poll: PublicPoll): ReactElement {
  return <PollCard poll={poll} />;
}

export function PollsScreen(): ReactElement {
  const {t} = useTranslation();
  const query = usePagedQuery('listPolls', {});
  const invalidateQueries = useInvalidateQueries();

  return (
    <Screen title={t('polls.title')} updatedAt={query.updatedAt}>
      <PagedList
        query={{
          ...query,
          refetch: () => invalidateQueries('listPolls', 'getPollResults'),
        }}
        renderItem={renderPoll}
        cardVariant="text"
        emptyMessage={{
          illustration: 'ballotBoxWithBallot',
          accents: ['lightBulb', 'pencil'],
          title: t('polls.empty.title'),
          description: t('polls.empty.description'),
        }}
      />
    </Screen>
  );
}
