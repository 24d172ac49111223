import {Box, Button, Stack, Typography} from '@mui/material';
import {useRef, useState, type ReactElement} from 'react';
import {useMessages} from '../../../shared/i18n/useMessages';
import {RemoteImage} from '../RemoteImage';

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
  const [isDragActive, setIsDragActive] = useState(false);

  function selectFirstFile(files: FileList | null): void {
    if (files?.[0]) {
      onSelect(files[0]);
    }
  }

  return (
    <Stack
      direction="row"
      onDragOver={event => {
        event.preventDefault();
        setIsDragActive(true);
      }}
      onDragLeave={() => setIsDragActive(false)}
      onDrop={event => {
        event.preventDefault();
        setIsDragActive(false);
        selectFirstFile(event.dataTransfer.files);
      }}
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
        <input
          ref={inputRef}
          hidden
          type="file"
          accept="image/*"
          onChange={({target}) => {
            selectFirstFile(target.files);
            // Otherwise choosing the same file again fires no change event.
            target.value = '';
          }}
        />
      </Box>
    </Stack>
  );
}
