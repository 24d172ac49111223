import ErrorOutline from '@mui/icons-material/ErrorOutline';
import Verified from '@mui/icons-material/Verified';
import {
  Stack,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
} from '@mui/material';
import type {Entrant} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {ListSkeleton} from '../../shared/components/ListSkeleton';
import {Tag} from '../../shared/components/Tag';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import {describeContact, describeVerification} from './describeContact';
import {SelectionCheckbox} from './SelectionCheckbox';
import type {EntrySelection} from './useEntrySelection';

interface EntryTableProps {
  /** Empty while the page loads. */
  entries: Entrant[];
  hasAnswers: boolean;
  selection: EntrySelection;
}

function EntryStatusTag({entry}: {entry: Entrant}): ReactElement {
  const translate = useMessages();

  if (entry.isWinner) {
    return <Tag tone="success">{translate('draws.winner')}</Tag>;
  }
  return entry.isExcluded ? (
    <Tag tone="danger">{translate('draws.excluded')}</Tag>
  ) : (
    <Tag>{translate('draws.eligible')}</Tag>
  );
}

export function EntryTable({
  entries,
  hasAnswers,
  selection,
}: EntryTableProps): ReactElement {
  const translate = useMessages();
  const {formatDateTime} = useFormatters();

  if (entries.length === 0) {
    return <ListSkeleton rowHeight={40} />;
  }
  return (
    <TableContainer>
      <Table
        aria-label={translate('draws.title')}
        sx={{
          whiteSpace: 'nowrap',
          '& .MuiTableCell-paddingCheckbox': {p: 0.5},
          '& tr:last-child td': {border: 0},
        }}>
        <TableHead>
          <TableRow>
            <TableCell padding="checkbox">
              <SelectionCheckbox
                {...selection.getCheckboxProps(entries)}
                label={translate('draws.selection.page')}
              />
            </TableCell>
            <TableCell>{translate('draws.columns.contact')}</TableCell>
            {hasAnswers && (
              <TableCell>{translate('draws.columns.answer')}</TableCell>
            )}
            <TableCell>{translate('draws.columns.address')}</TableCell>
            <TableCell>{translate('draws.columns.enteredAt')}</TableCell>
            <TableCell>{translate('draws.columns.status')}</TableCell>
          </TableRow>
        </TableHead>
        <TableBody>
          {entries.map(entry => (
            <TableRow key={entry.id} hover>
              <TableCell padding="checkbox">
                <SelectionCheckbox
                  {...selection.getCheckboxProps([entry])}
                  label={describeContact(translate, entry)}
                />
              </TableCell>
              <TableCell sx={{fontWeight: 600}}>
                {describeContact(translate, entry)}
              </TableCell>
              {hasAnswers && (
                <TableCell
                  sx={{
                    minWidth: 160,
                    overflowWrap: 'anywhere',
                    whiteSpace: 'normal',
                  }}>
                  {entry.answer}
                </TableCell>
              )}
              <TableCell>
                <Stack direction="row" sx={{alignItems: 'center', gap: 0.75}}>
                  {entry.isVerified ? (
                    <Verified color="success" fontSize="small" />
                  ) : (
                    <ErrorOutline color="error" fontSize="small" />
                  )}
                  {describeVerification(translate, entry)}
                </Stack>
              </TableCell>
              <TableCell>{formatDateTime(entry.createdAt)}</TableCell>
              <TableCell>
                <EntryStatusTag entry={entry} />
              </TableCell>
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
