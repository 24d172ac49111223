import {getContestStatus, type PublicContest} from '@zuckerl/contracts';
import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {AddToTodoButton} from '@/features/Todo';
import {AttributeList, AttributeRow} from '@/shared/components/AttributeList';
import {DetailHeading} from '@/shared/components/DetailHeading';
import {DetailLayout} from '@/shared/components/DetailLayout';
import {Tag} from '@/shared/components/Tag';
import {useContestClock} from '../hooks/useContestClock';
import {useEntryForm} from '../hooks/useEntryForm';
import {useScopeLabel} from '../hooks/useScopeLabel';
import {AnswerField} from './AnswerField';
import {ConsentField} from './ConsentField';
import {ContestAttributes} from './ContestAttributes';
import {ContestStatusPanel} from './ContestStatusPanel';
import {ContestTags} from './ContestTags';
import {EnteredButton} from './EnteredButton';
import {EntryFooter} from './EntryFooter';

export function ContestDetail({
  contest,
  updatedAt,
}: {
  contest: PublicContest;
  updatedAt: number;
}): ReactElement {
  const {t} = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const form = useEntryForm(contest);
  const scopeLabel = useScopeLabel(contest);
  const currentTime = useContestClock([contest]);
  const status = getContestStatus(contest, currentTime);
  const isOpen = status === 'open';
  const {entry, question} = contest;
  const hasEntered = entry !== null;

  useEffect(() => {
    if (hasEntered) {
      // Reveals the confirmation.
      scrollView.current?.scrollTo({y: 0});
    }
  }, [hasEntered]);

  function enterContest(): void {
    form.attemptEntry();
    // Reveals the fields and their errors.
    scrollView.current?.scrollToEnd();
  }

  return (
    <DetailLayout
      title={contest.title}
      hero={{url: contest.imageUrl, fallbackIcon: 'trophy'}}
      updatedAt={updatedAt}
      scrollViewRef={scrollView}
      footer={
        isOpen &&
        (hasEntered ? (
          <EnteredButton />
        ) : (
          <EntryFooter form={form} onEnter={enterContest} />
        ))
      }>
      <DetailHeading title={contest.title}>
        {isOpen && <Tag tone="success" label={t('contests.statuses.open')} />}
        <ContestTags contest={contest} currentTime={currentTime} />
        <Tag label={scopeLabel} />
      </DetailHeading>
      <ContestStatusPanel contest={contest} status={status} />
      <ContestAttributes contest={contest} />
      {isOpen && !hasEntered && (
        <>
          {question && (
            <AnswerField
              {...form.answerFieldProps}
              label={question}
              scrollViewRef={scrollView}
            />
          )}
          <ConsentField {...form.consentFieldProps} />
        </>
      )}
      {entry?.answer && (
        <AttributeList>
          <AttributeRow
            icon="message-reply-text-outline"
            label={question ?? t('contests.ownAnswer')}
            value={entry.answer}
          />
        </AttributeList>
      )}
      {(isOpen || status === 'upcoming') && !hasEntered && (
        <AddToTodoButton
          title={contest.title}
          deadline={contest.endsAt}
          source={{kind: 'contest', id: contest.id}}
        />
      )}
    </DetailLayout>
  );
}
