import type {ContestStatus, PublicContest} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Illustration} from '@/shared/components/Illustration';
import {useIsNarrowLayout} from '@/shared/hooks/useIsNarrowLayout';
import {useFormatters} from '@/shared/i18n/useFormatters';
import type {IllustrationName} from '@/shared/res/illustrations';
import {styles} from '../styles/ContestStatusPanel.styles';
import {getEntryOutcome} from '../utils/entryOutcome';

const PANEL_ILLUSTRATIONS = {
  upcoming: 'alarmClock',
  closed: 'hourglassDone',
  drawn: 'trophy',
  pending: 'admissionTickets',
  won: 'partyPopper',
  notWon: 'candy',
  excluded: 'candy',
} satisfies Record<string, IllustrationName>;

interface ContestStatusPanelProps {
  contest: PublicContest;
  status: ContestStatus;
}

/** Says what happens next: the outcome of the user's entry, or else why entering is not possible. */
export function ContestStatusPanel({
  contest,
  status,
}: ContestStatusPanelProps): ReactElement | null {
  const {t} = useTranslation();
  const {formatDate, formatTime} = useFormatters();
  const isNarrowLayout = useIsNarrowLayout();
  const state = contest.entry
    ? getEntryOutcome(contest.entry, contest)
    : status;

  if (state === 'open') {
    return null;
  }
  const isSuccess = state === 'pending' || state === 'won';
  return (
    <View accessible style={styles.panel(isSuccess, isNarrowLayout)}>
      <Illustration name={PANEL_ILLUSTRATIONS[state]} size={52} />
      <View style={styles.text}>
        <AppText
          variant="heading"
          color={isSuccess ? 'success' : 'textPrimary'}>
          {t(`contests.outcomes.${state}.title`)}
        </AppText>
        <AppText>
          {t(`contests.outcomes.${state}.description`, {
            startDate: formatDate(contest.startsAt),
            startTime: formatTime(contest.startsAt),
            drawDate: formatDate(contest.drawAt),
          })}
        </AppText>
      </View>
    </View>
  );
}
