import RadioButtonUnchecked from '@mui/icons-material/RadioButtonUnchecked';
import {Box, Card, Stack, Typography} from '@mui/material';
import {brandColors, type Poll} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useFormatters} from '../../../../shared/i18n/formatters';
import {useMessages} from '../../../../shared/i18n/useMessages';
import {PreviewTitle} from '../../preview/PreviewText';
import lightBulbUrl from '../../illustrations/light-bulb.webp';

export function PollPreview(): ReactElement {
  const translate = useMessages();
  const {formatDate} = useFormatters();
  const {question, options = [], closesAt} = useWatch<Poll>();

  return (
    <Card>
      <Stack
        direction="row"
        sx={{
          alignItems: 'center',
          gap: 1.5,
          p: 2,
          bgcolor: 'brand.pollCover',
          color: 'brand.onPrimary',
        }}>
        <Box sx={{flex: 1, minWidth: 0}}>
          {closesAt && (
            <Typography variant="caption">
              {translate('preview.until', {date: formatDate(closesAt)})}
            </Typography>
          )}
          <PreviewTitle text={question} variant="h2" lineCount={6} />
        </Box>
        <Box
          component="img"
          src={lightBulbUrl}
          alt=""
          sx={{
            width: 84,
            height: 84,
            p: 1.5,
            borderRadius: '50%',
            bgcolor: brandColors.dark.nightlife,
            overflow: 'visible',
          }}
        />
      </Stack>
      <Stack sx={{gap: 1, p: 2}}>
        {options.map(({label}, index) => (
          <Stack
            key={index}
            direction="row"
            sx={{
              alignItems: 'center',
              gap: 1.25,
              p: 1.5,
              borderRadius: '16px',
              bgcolor: 'brand.background',
            }}>
            <RadioButtonUnchecked sx={{color: 'brand.borderControl'}} />
            <Typography sx={{overflowWrap: 'anywhere'}}>{label}</Typography>
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}
