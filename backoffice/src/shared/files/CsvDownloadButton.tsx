import FileDownloadOutlined from '@mui/icons-material/FileDownloadOutlined';
import {Button} from '@mui/material';
import type {ReactElement} from 'react';
import {useLanguage} from '../i18n/useMessages';
import {formatCsv} from './formatCsv';

interface CsvDownloadButtonProps {
  label: string;
  fileName: string;
  rows: string[][];
}

export function CsvDownloadButton({
  label,
  fileName,
  rows,
}: CsvDownloadButtonProps): ReactElement {
  const language = useLanguage();

  function downloadFile(): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([formatCsv(rows, language)], {type: 'text/csv;charset=utf-8'}),
    );
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  }

  return (
    <Button
      variant="outlined"
      startIcon={<FileDownloadOutlined />}
      onClick={downloadFile}>
      {label}
    </Button>
  );
}
