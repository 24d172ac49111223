import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {IconName} from '@/shared/components/Icon';
import {Tag} from '@/shared/components/Tag';
import type {Tone} from '@/shared/styles/tones';
import type {EntryOutcome} from '../utils/entryOutcome';

const OUTCOME_APPEARANCES: Record<EntryOutcome, {tone: Tone; icon?: IconName}> =
  {
    pending: {tone: 'success', icon: 'check'},
    won: {tone: 'success', icon: 'trophy'},
    notWon: {tone: 'neutral'},
    excluded: {tone: 'neutral'},
  };

export function OutcomeTag({outcome}: {outcome: EntryOutcome}): ReactElement {
  const {t} = useTranslation();
  return (
    <Tag
      label={t(`contests.outcomes.${outcome}.tag`)}
      {...OUTCOME_APPEARANCES[outcome]}
    />
  );
}
