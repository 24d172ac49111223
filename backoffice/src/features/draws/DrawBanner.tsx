import {Box, Button, Typography} from '@mui/material';
import type {Contest} from '@zuckerl/contracts';
import {useEffect, useState, type ReactElement} from 'react';
import {BrandSurface} from '../../shared/components/BrandSurface';
import {useFormatters} from '../../shared/i18n/formatters';
import {useMessages} from '../../shared/i18n/useMessages';
import trophyUrl from '../../shared/illustrations/trophy.webp';
import {DrawDialog} from './DrawDialog';

const CLOCK_INTERVAL_MS = 5_000;

interface DrawBannerProps {
  contest: Contest;
  eligibleCount: number;
}

function useIsPast(instant: string): boolean {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(
      () => setCurrentTime(Date.now()),
      CLOCK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return currentTime >= Date.parse(instant);
}

export function DrawBanner({
  contest,
  eligibleCount,
}: DrawBannerProps): ReactElement {
  const translate = useMessages();
  const {formatDate, formatDateTime} = useFormatters();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isClosed = useIsPast(contest.endsAt);
  const phase = isClosed ? 'ready' : 'waiting';
  const dates = {
    date: formatDate(contest.drawAt),
    deadline: formatDateTime(contest.endsAt),
  };

  return (
    <BrandSurface
      sx={{
        display: 'flex',
        alignItems: 'center',
        flexWrap: 'wrap',
        gap: 2.5,
        p: 3,
        borderRadius: '20px',
      }}>
      <img src={trophyUrl} alt="" width={80} height={80} />
      <Box sx={{flex: '1 1 200px'}}>
        <Typography variant="h2">
          {translate(`draws.draw.${phase}Title`, dates)}
        </Typography>
        <Typography>
          {isClosed && eligibleCount === 0
            ? translate('errors.no-entries')
            : translate(`draws.draw.${phase}Description`, dates)}
        </Typography>
      </Box>
      {isClosed && eligibleCount > 0 && (
        <Button
          variant="contained"
          size="large"
          onClick={() => setIsDialogOpen(true)}
          sx={{bgcolor: 'brand.onPrimary', color: 'brand.primaryStrong'}}>
          {translate('draws.draw.start')}
        </Button>
      )}
      {isDialogOpen && (
        <DrawDialog
          contestId={contest.id}
          eligibleCount={eligibleCount}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </BrandSurface>
  );
}
