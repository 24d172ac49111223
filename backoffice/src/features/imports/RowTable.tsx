import {
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
} from '@mui/material';
import {JOB_TYPES, PROGRAMME_LEVELS, type ImportKind} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {
  getPageRows,
  RowPagination,
} from '../../shared/components/RowPagination';
import {RowText} from '../../shared/components/RowText';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import {IMPORT_FIELDS, type ImportField} from './parser/importFields';
import type {ImportRow} from './parser/importRow';
import {RowCheck} from './RowCheck';
import type {CoordinateEdits} from './useCoordinateEdits';

const LONG_FIELDS: ImportField[] = ['description', 'applyUrl', 'url'];

interface RowTableProps {
  kind: ImportKind;
  rows: ImportRow[];
  /** Makes missing and invalid coordinates editable. */
  coordinateEdits?: CoordinateEdits;
}

/** Shows the valid values of a row as they were understood. */
function RowSummary({
  kind,
  row: {record, issues},
}: {
  kind: ImportKind;
  row: ImportRow;
}): ReactElement {
  const translate = useMessages();
  const {formatDate} = useFormatters();
  const [titleField, ...detailFields] = IMPORT_FIELDS[kind];

  function formatValue(field: ImportField): string {
    const text = String(record[field]);
    const type = JOB_TYPES.find(value => field === 'type' && value === text);
    const level = PROGRAMME_LEVELS.find(
      value => field === 'level' && value === text,
    );
    if (type) {
      return translate(`choices.type.${type}`);
    }
    if (level) {
      return translate(`choices.level.${level}`);
    }
    return field === 'validTo' ? formatDate(text) : text;
  }

  return (
    <RowText
      title={String(record[titleField] ?? '–')}
      caption={detailFields
        .filter(
          field =>
            field in record &&
            !LONG_FIELDS.includes(field) &&
            !issues.some(issue => issue.field === field || issue.field === ''),
        )
        .map(formatValue)
        .join(' · ')}
    />
  );
}

export function RowTable({
  kind,
  rows,
  coordinateEdits,
}: RowTableProps): ReactElement {
  const translate = useMessages();
  const [pageIndex, setPageIndex] = useState(0);

  return (
    <>
      <TableContainer tabIndex={0}>
        <Table
          aria-label={translate(`imports.kinds.${kind}`)}
          sx={{
            minWidth: 560,
            tableLayout: 'fixed',
            '& td': {verticalAlign: 'top'},
            '& tr:last-child td': {border: 0},
          }}>
          <TableHead>
            <TableRow>
              <TableCell sx={{width: 64, pl: 0}}>
                {translate('imports.rows.number')}
              </TableCell>
              <TableCell>{translate('imports.rows.record')}</TableCell>
              <TableCell sx={{width: '42%'}}>
                {translate('imports.rows.check')}
              </TableCell>
            </TableRow>
          </TableHead>
          <TableBody>
            {getPageRows(rows, pageIndex).map(row => (
              <TableRow key={row.rowNumber}>
                <TableCell
                  sx={{
                    pl: 0,
                    color: 'text.secondary',
                    typography: 'subtitle1',
                  }}>
                  {row.rowNumber}
                </TableCell>
                <TableCell>
                  <RowSummary kind={kind} row={row} />
                </TableCell>
                <TableCell>
                  <RowCheck row={row} coordinateEdits={coordinateEdits} />
                </TableCell>
              </TableRow>
            ))}
          </TableBody>
        </Table>
      </TableContainer>
      <RowPagination
        rowCount={rows.length}
        pageIndex={pageIndex}
        onChange={setPageIndex}
      />
    </>
  );
}
