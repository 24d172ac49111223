import {TablePagination} from '@mui/material';
import {PAGE_SIZE} from '@zuckerl/contracts';
import type {ReactNode} from 'react';
import {useTranslate} from 'react-admin';
import {useFormatters} from '../i18n/formatters';

interface RowPaginationProps {
  rowCount: number;
  pageIndex: number;
  onChange: (pageIndex: number) => void;
}

export function getPageRows<Row>(rows: Row[], pageIndex: number): Row[] {
  return rows.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);
}

/** Renders nothing when the rows fit one page. */
export function RowPagination({
  rowCount,
  pageIndex,
  onChange,
}: RowPaginationProps): ReactNode {
  const translate = useTranslate();
  const {formatNumber} = useFormatters();

  return (
    rowCount > PAGE_SIZE && (
      <TablePagination
        component="div"
        count={rowCount}
        page={pageIndex}
        rowsPerPage={PAGE_SIZE}
        rowsPerPageOptions={[]}
        onPageChange={(_, nextPageIndex) => onChange(nextPageIndex)}
        getItemAriaLabel={type => translate(`ra.navigation.${type}`)}
        labelDisplayedRows={({from, to, count}) =>
          translate('ra.navigation.page_range_info', {
            offsetBegin: formatNumber(from),
            offsetEnd: formatNumber(to),
            total: formatNumber(count),
          })
        }
        sx={{my: -1.5}}
      />
    )
  );
}
