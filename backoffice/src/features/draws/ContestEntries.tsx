import {Card, Stack} from '@mui/material';
import {
  MAX_ENTRANT_PAGE_SIZE,
  PAGE_SIZE,
  type Contest,
} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {useCallableQuery} from '../../shared/api/useCallable';
import {ErrorAlert} from '../../shared/components/ErrorAlert';
import {ListSkeleton} from '../../shared/components/ListSkeleton';
import {MetricTiles} from '../../shared/components/MetricTiles';
import {QueryStateView} from '../../shared/components/QueryStateView';
import {
  getPageRows,
  RowPagination,
} from '../../shared/components/RowPagination';
import {SectionCard} from '../../shared/components/SectionCard';
import {StatusMessage} from '../../shared/components/StatusMessage';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import ticketsUrl from '../../shared/illustrations/admission-tickets.webp';
import {AnswerGroups} from './AnswerGroups';
import {DrawBanner} from './DrawBanner';
import {EntryTable} from './EntryTable';
import {SelectionBar} from './SelectionBar';
import {useEntrants} from './useEntrants';
import {useEntrySelection} from './useEntrySelection';
import {WinnerList} from './WinnerList';

export function ContestEntries({contest}: {contest: Contest}): ReactElement {
  const translate = useMessages();
  const {formatNumber} = useFormatters();
  const [pageIndex, setPageIndex] = useState(0);
  const drawQuery = useCallableQuery('getDraw', {contestId: contest.id});
  // Grouping by answer needs every entry.
  const entrantsQuery = useEntrants(
    contest.id,
    contest.question
      ? {minEntryCount: Infinity, pageSize: MAX_ENTRANT_PAGE_SIZE}
      : {minEntryCount: (pageIndex + 1) * PAGE_SIZE, pageSize: PAGE_SIZE},
  );
  const selection = useEntrySelection(entrantsQuery.data?.items ?? []);

  return (
    <QueryStateView query={entrantsQuery}>
      {({items: entries, totalCount, excludedCount, nextCursor}) => (
        <Stack sx={{gap: 2.5}}>
          <QueryStateView
            query={drawQuery}
            skeleton={<ListSkeleton rowCount={1} rowHeight={128} />}>
            {draw =>
              draw ? (
                <WinnerList draw={draw} />
              ) : (
                <DrawBanner
                  contest={contest}
                  eligibleCount={totalCount - excludedCount}
                />
              )
            }
          </QueryStateView>
          <ErrorAlert
            error={entrantsQuery.error}
            onRetry={
              entrantsQuery.isFetchNextPageError
                ? entrantsQuery.fetchNextPage
                : entrantsQuery.refetch
            }
          />
          {totalCount === 0 ? (
            <Card>
              <StatusMessage
                illustrationUrl={ticketsUrl}
                title={translate('draws.emptyTitle')}
                description={translate('draws.emptyDescription')}
              />
            </Card>
          ) : (
            <>
              <MetricTiles
                metrics={[
                  {
                    label: translate('draws.title'),
                    value: formatNumber(totalCount),
                  },
                  {
                    label: translate('draws.eligible'),
                    value: formatNumber(totalCount - excludedCount),
                  },
                  {
                    label: translate('draws.excluded'),
                    value: formatNumber(excludedCount),
                  },
                ]}
              />
              {contest.question && (
                <AnswerGroups
                  question={contest.question}
                  entries={entries}
                  totalCount={totalCount}
                  isComplete={nextCursor === null}
                  selection={selection}
                />
              )}
              <SectionCard title={translate('draws.title')}>
                <EntryTable
                  entries={getPageRows(entries, pageIndex)}
                  hasAnswers={Boolean(contest.question)}
                  selection={selection}
                />
                <RowPagination
                  rowCount={totalCount}
                  pageIndex={pageIndex}
                  onChange={setPageIndex}
                />
              </SectionCard>
            </>
          )}
          {selection.selectedEntries.length > 0 && (
            <SelectionBar
              contestId={contest.id}
              selection={selection}
              canInvert={nextCursor === null}
            />
          )}
        </Stack>
      )}
    </QueryStateView>
  );
}
