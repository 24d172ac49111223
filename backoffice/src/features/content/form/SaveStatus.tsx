import CheckCircleOutline from '@mui/icons-material/CheckCircleOutline';
import EditOutlined from '@mui/icons-material/EditOutlined';
import {CircularProgress, Typography} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {useMessages} from '../../../shared/i18n/useMessages';

interface SaveStatusProps {
  isSaving: boolean;
  isStored: boolean;
  hasUnsavedChanges: boolean;
}

export function SaveStatus({
  isSaving,
  isStored,
  hasUnsavedChanges,
}: SaveStatusProps): ReactElement {
  const translate = useMessages();

  function renderStatus(): ReactNode {
    if (isSaving) {
      return (
        <>
          <CircularProgress size={20} aria-hidden />
          {translate('content.form.saving')}
        </>
      );
    }
    if (hasUnsavedChanges) {
      return (
        <>
          <EditOutlined color="primary" fontSize="small" />
          {translate('content.form.unsaved')}
        </>
      );
    }
    return (
      isStored && (
        <>
          <CheckCircleOutline color="success" fontSize="small" />
          {translate('content.form.upToDate')}
        </>
      )
    );
  }

  return (
    <Typography
      role="status"
      variant="body2"
      color="textSecondary"
      sx={{display: 'flex', alignItems: 'center', gap: 1, mr: 'auto', pl: 1.5}}>
      {renderStatus()}
    </Typography>
  );
}
