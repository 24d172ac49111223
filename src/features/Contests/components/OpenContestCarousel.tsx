import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {EmptySectionCard} from '@/shared/components/EmptySectionCard';
import {QueryStateView} from '@/shared/components/QueryStateView';
import {SnapCarousel} from '@/shared/components/SnapCarousel';
import {useOpenContests} from '../hooks/useContests';
import {ContestCard} from './ContestCard';

const MAX_CONTEST_COUNT = 10;
const MAX_CARD_WIDTH = 326;
/** The screen padding, the gap and the visible part of the next card. */
const RESERVED_WIDTH = 56;

export function OpenContestCarousel(): ReactElement {
  const {t} = useTranslation();
  const query = useOpenContests();
  const {width} = useWindowDimensions();

  return (
    <QueryStateView query={query} skeletonCards={['compact']} isInline>
      {contests =>
        contests.length === 0 ? (
          <EmptySectionCard
            illustration="trophy"
            title={t('contests.empty.title')}
            caption={t('contests.empty.description')}
          />
        ) : (
          <SnapCarousel
            items={contests.slice(0, MAX_CONTEST_COUNT)}
            cardWidth={Math.min(MAX_CARD_WIDTH, width - RESERVED_WIDTH)}
            renderCard={contest => <ContestCard contest={contest} isCompact />}
          />
        )
      }
    </QueryStateView>
  );
}
