import {Button} from '@mui/material';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';

interface LoadMoreButtonProps {
  label: string;
  query: UseInfiniteQueryResult;
}

/** Renders nothing once `query` has loaded its last page. */
export function LoadMoreButton({label, query}: LoadMoreButtonProps): ReactNode {
  return (
    query.hasNextPage && (
      <Button
        variant="outlined"
        loading={query.isFetchingNextPage}
        onClick={() => query.fetchNextPage()}
        sx={{alignSelf: 'center'}}>
        {label}
      </Button>
    )
  );
}
