import UploadFileOutlined from '@mui/icons-material/UploadFileOutlined';
import {Avatar, Button, Stack, Typography} from '@mui/material';
import {useRef, type ReactElement} from 'react';
import {useFileDrop} from '../../shared/files/useFileDrop';
import {useMessages} from '../../shared/i18n/useMessages';

interface FileDropZoneProps {
  isPending: boolean;
  onSelect: (file: File) => void;
}

export function FileDropZone({
  isPending,
  onSelect,
}: FileDropZoneProps): ReactElement {
  const translate = useMessages();
  const inputRef = useRef<HTMLInputElement>(null);
  const {isDragActive, dropZoneProps, inputProps} = useFileDrop(onSelect);

  return (
    <Stack
      {...dropZoneProps}
      sx={{
        alignItems: 'center',
        px: 2,
        py: 5,
        border: '1.5px dashed',
        borderColor: isDragActive ? 'brand.primary' : 'brand.borderControl',
        borderRadius: '16px',
        bgcolor: isDragActive ? 'brand.primaryContainer' : undefined,
        textAlign: 'center',
      }}>
      <Avatar
        sx={{
          width: 64,
          height: 64,
          mb: 1.5,
          bgcolor: 'brand.primaryContainer',
          color: 'brand.primaryText',
        }}>
        <UploadFileOutlined fontSize="large" />
      </Avatar>
      <Typography variant="h4" component="p">
        {translate('imports.file.dropTitle')}
      </Typography>
      <Typography variant="body2" color="textSecondary" sx={{mb: 2.5}}>
        {translate('imports.file.limits')}
      </Typography>
      <Button
        variant="contained"
        loading={isPending}
        onClick={() => inputRef.current?.click()}>
        {translate('imports.file.choose')}
      </Button>
      <input {...inputProps} ref={inputRef} accept=".csv,.tsv,.txt,.xlsx" />
    </Stack>
  );
}
