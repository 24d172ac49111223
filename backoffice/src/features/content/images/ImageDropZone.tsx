import {Box, Button, Stack, Typography} from '@mui/material';
import {useRef, type ReactElement} from 'react';
import {useFileDrop} from '../../../shared/files/useFileDrop';
import {useMessages} from '../../../shared/i18n/useMessages';
import {RemoteImage} from '../../../shared/components/RemoteImage';

interface ImageDropZoneProps {
  imageUrl: string | undefined;
  onSelect: (file: File) => void;
}

export function ImageDropZone({
  imageUrl,
  onSelect,
}: ImageDropZoneProps): ReactElement {
  const translate = useMessages();
  const inputRef = useRef<HTMLInputElement>(null);
  const {isDragActive, dropZoneProps, inputProps} = useFileDrop(onSelect);

  return (
    <Stack
      direction="row"
      {...dropZoneProps}
      sx={{
        alignItems: 'center',
        flexWrap: 'wrap',
        gap: 2.5,
        p: 2,
        border: '1.5px dashed',
        borderColor: isDragActive ? 'brand.primary' : 'brand.borderControl',
        borderRadius: '16px',
        bgcolor: isDragActive ? 'brand.primaryContainer' : undefined,
      }}>
      <RemoteImage url={imageUrl} width={160} height={120} radius={12} />
      <Box sx={{flex: '1 1 200px'}}>
        <Typography variant="subtitle1">
          {translate('image.dropTitle')}
        </Typography>
        <Typography variant="body2" color="textSecondary" sx={{mb: 1.5}}>
          {translate('image.dropDescription')}
        </Typography>
        <Button variant="outlined" onClick={() => inputRef.current?.click()}>
          {translate('image.choose')}
        </Button>
        <input ref={inputRef} accept="image/*" {...inputProps} />
      </Box>
    </Stack>
  );
}
