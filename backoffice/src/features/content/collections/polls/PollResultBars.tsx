import {LinearProgress, Stack, Typography} from '@mui/material';
import type {PollResults} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useFormatters} from '../../../../shared/i18n/formatters';
import {useMessages} from '../../../../shared/i18n/useMessages';

export function PollResultBars({
  results: {options, totalVotes},
}: {
  results: PollResults;
}): ReactElement {
  const translate = useMessages();
  const {formatNumber} = useFormatters();
  const maxVoteCount = Math.max(...options.map(option => option.votes));

  function describeVotes(voteCount: number): string {
    return translate('pollForm.votes', {
      smart_count: voteCount,
      count: formatNumber(voteCount),
    });
  }

  if (totalVotes === 0) {
    return (
      <Typography color="textSecondary">
        {translate('pollForm.noVotes')}
      </Typography>
    );
  }
  return (
    <Stack sx={{gap: 1.5}}>
      {options.map(({id, label, votes, percentage}) => (
        <div key={id}>
          <Stack
            direction="row"
            sx={{alignItems: 'baseline', gap: 1.5, mb: 0.5}}>
            <Typography
              variant="subtitle1"
              sx={{flex: 1, overflowWrap: 'anywhere'}}>
              {label}
            </Typography>
            <Typography variant="caption" color="textSecondary">
              {describeVotes(votes)}
            </Typography>
            <Typography
              variant="h4"
              component="span"
              align="right"
              sx={{minWidth: 48}}>
              {translate('pollForm.percentage', {percentage})}
            </Typography>
          </Stack>
          <LinearProgress
            variant="determinate"
            value={percentage}
            color={votes === maxVoteCount ? 'primary' : 'secondary'}
            aria-label={label}
          />
        </div>
      ))}
      <Typography variant="body2" color="textSecondary">
        {translate('pollForm.total', {votes: describeVotes(totalVotes)})}
      </Typography>
    </Stack>
  );
}
