import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {EmptySectionCard} from '@/shared/components/EmptySectionCard';
import {QueryStateView} from '@/shared/components/QueryStateView';
import {lightTheme} from '@/shared/styles/themes';
import {useOpenContests} from '../hooks/useContests';
import {styles} from '../styles/OpenContestCarousel.styles';
import {ContestCard} from './ContestCard';

const MAX_CONTEST_COUNT = 10;
const MAX_CARD_WIDTH = 304;
/** The screen padding, the gap and the visible part of the next card. */
const RESERVED_WIDTH = 48;

export function OpenContestCarousel(): ReactElement {
  const {t} = useTranslation();
  const query = useOpenContests();
  const {width, fontScale} = useWindowDimensions();
  const cardWidth = Math.min(
    MAX_CARD_WIDTH * Math.max(1, fontScale),
    width - RESERVED_WIDTH,
  );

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
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            snapToInterval={cardWidth + lightTheme.spacing.cardGap}
            decelerationRate="fast"
            style={styles.scroller}
            contentContainerStyle={styles.row}>
            {contests.slice(0, MAX_CONTEST_COUNT).map(contest => (
              <View key={contest.id} style={styles.slot(cardWidth)}>
                <ContestCard contest={contest} isCompact />
              </View>
            ))}
          </ScrollView>
        )
      }
    </QueryStateView>
  );
}
