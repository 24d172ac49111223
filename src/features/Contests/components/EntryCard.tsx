import type {ContestEntrySummary} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {CompactCard} from '@/shared/components/CompactCard';
import {TagRow} from '@/shared/components/Tag';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {styles} from '../styles/EntryCard.styles';
import {getEntryOutcome} from '../utils/entryOutcome';
import {OutcomeTag} from './OutcomeTag';

export function EntryCard({entry}: {entry: ContestEntrySummary}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatShortDate} = useFormatters();
  const {contest, contestId} = entry;
  const outcome = getEntryOutcome(entry, contest);

  return (
    <View style={outcome === 'won' && styles.winnerFrame}>
      <CompactCard
        image={{url: contest.imageUrl, fallbackIcon: 'trophy'}}
        overline={
          <TagRow>
            <OutcomeTag outcome={outcome} />
          </TagRow>
        }
        title={contest.title}
        caption={
          contest.drawnAt
            ? t('contests.drawnOn', {date: formatShortDate(contest.drawnAt)})
            : t('contests.drawOn', {date: formatShortDate(contest.drawAt)})
        }
        onPress={() => navigation.navigate('ContestDetail', {contestId})}
      />
      {/* Shown here too, because a withdrawn contest has no detail screen. */}
      {outcome === 'won' && (
        <View accessible style={styles.winnerNote}>
          <AppText variant="bodyStrong" color="success">
            {contest.prize}
          </AppText>
          <AppText variant="caption">
            {t('contests.outcomes.won.description')}
          </AppText>
        </View>
      )}
    </View>
  );
}
