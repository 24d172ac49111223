import type {PublicContest} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from '@/shared/components/PagedList';
import {Screen} from '@/shared/components/Screen';
import {ContestCard} from '../components/ContestCard';
import {useContests} from '../hooks/useContests';

function renderContest(contest: PublicContest): ReactElement {
  return <ContestCard contest={contest} />;
}

export function ContestsScreen(): ReactElement {
  const {t} = useTranslation();
  const query = useContests();

  return (
    <Screen title={t('contests.title')} updatedAt={query.updatedAt}>
      <PagedList
        query={query}
        renderItem={renderContest}
        cardVariant="cover"
        emptyMessage={{
          illustration: 'trophy',
          accents: ['admissionTickets', 'wrappedGift'],
          title: t('contests.empty.title'),
          description: t('contests.empty.description'),
        }}
      />
    </Screen>
  );
}
