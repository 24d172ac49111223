import ChevronRight from '@mui/icons-material/ChevronRight';
import {Box, Card, Stack} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {PreviewCaption, PreviewTitle} from './PreviewText';

interface IllustratedCardProps {
  illustrationUrl: string;
  title: string | undefined;
  caption?: string;
  footer: ReactNode;
}

/** The app's card for a job, a programme or a career tip. */
export function IllustratedCard({
  illustrationUrl,
  title,
  caption,
  footer,
}: IllustratedCardProps): ReactElement {
  return (
    <Card sx={{p: 1.75}}>
      <Stack direction="row" sx={{alignItems: 'center', gap: 1.5}}>
        <Box
          component="img"
          src={illustrationUrl}
          alt=""
          sx={{
            width: 52,
            height: 52,
            p: 0.875,
            borderRadius: '12px',
            bgcolor: 'brand.primaryContainer',
          }}
        />
        <Box sx={{flex: 1, minWidth: 0}}>
          <PreviewTitle text={title} />
          <PreviewCaption>{caption}</PreviewCaption>
        </Box>
        <ChevronRight color="action" />
      </Stack>

      <Stack
        direction="row"
        sx={{alignItems: 'center', flexWrap: 'wrap', gap: 1, mt: 1.5}}>
        {footer}
      </Stack>
    </Card>
  );
}
