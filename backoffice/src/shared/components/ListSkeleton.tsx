import {Skeleton, Stack} from '@mui/material';
import type {ReactElement} from 'react';
import {useMessages} from '../i18n/useMessages';

interface ListSkeletonProps {
  rowCount?: number;
  rowHeight?: number;
}

export function ListSkeleton({
  rowCount = 5,
  rowHeight = 64,
}: ListSkeletonProps): ReactElement {
  const translate = useMessages();

  return (
    <Stack
      role="progressbar"
      aria-label={translate('common.loading')}
      sx={{gap: 1.5}}>
      {Array.from({length: rowCount}, (_, index) => (
        <Skeleton key={index} variant="rounded" height={rowHeight} />
      ))}
    </Stack>
  );
}
