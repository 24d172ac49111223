import {Box} from '@mui/material';
import type {ContentState} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {Tag, type TagTone} from './Tag';
import {useMessages} from '../i18n/useMessages';

const STATE_TONES: Record<ContentState, TagTone> = {
  draft: 'neutral',
  scheduled: 'primary',
  live: 'success',
  ended: 'danger',
  archived: 'inverse',
};

export function ContentStateTag({state}: {state: ContentState}): ReactElement {
  const translate = useMessages();

  return (
    <Tag tone={STATE_TONES[state]}>
      <Box
        component="span"
        sx={{width: 6, height: 6, borderRadius: '50%', bgcolor: 'currentColor'}}
      />
      {translate(`choices.contentState.${state}`)}
    </Tag>
  );
}
