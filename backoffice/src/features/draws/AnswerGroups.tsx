import {Box, LinearProgress, Stack, Typography} from '@mui/material';
import type {Entrant} from '@zuckerl/contracts';
import {useMemo, useState, type ReactElement} from 'react';
import {
  getPageRows,
  RowPagination,
} from '../../shared/components/RowPagination';
import {SectionCard} from '../../shared/components/SectionCard';
import {Tag} from '../../shared/components/Tag';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import {groupAnswers, type AnswerGroup} from './groupAnswers';
import {SelectionCheckbox} from './SelectionCheckbox';
import type {EntrySelection} from './useEntrySelection';

interface AnswerGroupsProps {
  question: string;
  entries: Entrant[];
  totalCount: number;
  /** Whether `entries` holds every entry of the contest. */
  isComplete: boolean;
  selection: EntrySelection;
}

function AnswerOption({
  group: {answer, entries},
  selection,
}: {
  group: AnswerGroup<Entrant>;
  selection: EntrySelection;
}): ReactElement {
  const translate = useMessages();
  const {formatNumber} = useFormatters();
  const checkboxProps = selection.getCheckboxProps(entries);
  const excludedCount = entries.filter(entry => entry.isExcluded).length;

  return (
    <Stack
      component="label"
      direction="row"
      sx={{
        alignItems: 'center',
        gap: 1,
        p: 0.5,
        pr: 2,
        borderRadius: '12px',
        bgcolor: checkboxProps.checked
          ? 'brand.primaryContainer'
          : 'brand.background',
        cursor: 'pointer',
      }}>
      <SelectionCheckbox {...checkboxProps} />
      <Typography component="span" sx={{flex: 1, overflowWrap: 'anywhere'}}>
        {answer || translate('draws.answers.missing')}
      </Typography>
      {excludedCount > 0 && (
        <Tag tone="danger">
          {translate('draws.answers.excludedCount', {
            count: formatNumber(excludedCount),
          })}
        </Tag>
      )}
      <Typography variant="h4" component="span">
        {formatNumber(entries.length)}
      </Typography>
    </Stack>
  );
}

export function AnswerGroups({
  question,
  entries,
  totalCount,
  isComplete,
  selection,
}: AnswerGroupsProps): ReactElement {
  const translate = useMessages();
  const {formatNumber} = useFormatters();
  const [pageIndex, setPageIndex] = useState(0);
  const groups = useMemo(
    () => (isComplete ? groupAnswers(entries) : []),
    [entries, isComplete],
  );

  if (!isComplete) {
    const progressText = translate('draws.answers.loading', {
      loadedCount: formatNumber(entries.length),
      totalCount: formatNumber(totalCount),
    });
    return (
      <SectionCard
        title={translate('draws.answers.title')}
        description={progressText}>
        <LinearProgress
          aria-label={progressText}
          variant="determinate"
          value={(100 * entries.length) / totalCount}
        />
      </SectionCard>
    );
  }
  return (
    <SectionCard
      title={translate('draws.answers.title')}
      description={translate('draws.answers.hint')}>
      <Typography variant="subtitle1">{question}</Typography>
      <Box
        sx={{
          display: 'grid',
          gridTemplateColumns:
            'repeat(auto-fill, minmax(min(300px, 100%), 1fr))',
          gap: 1,
          mt: -1,
        }}>
        {getPageRows(groups, pageIndex).map(group => (
          <AnswerOption
            key={group.answer}
            group={group}
            selection={selection}
          />
        ))}
      </Box>
      <RowPagination
        rowCount={groups.length}
        pageIndex={pageIndex}
        onChange={setPageIndex}
      />
    </SectionCard>
  );
}
