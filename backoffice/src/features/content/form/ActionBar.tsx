import {
  Alert,
  Box,
  Card,
  CircularProgress,
  Stack,
  Typography,
} from '@mui/material';
import type {ContentCollectionName} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {useMessages} from '../../../shared/i18n/useMessages';
import {listChangedFields} from './formValues';
import {SaveButtons} from './SaveButtons';
import {UnsavedChangesGuard} from './UnsavedChangesGuard';
import type {ContentEditor} from './useContentEditor';

interface ActionBarProps {
  collectionName: ContentCollectionName;
  editor: ContentEditor;
}

export function ActionBar({
  collectionName,
  editor: {baseValues, recordId, storedRecord, save},
}: ActionBarProps): ReactElement {
  const translate = useMessages();
  const {
    errors: {root, ...fieldErrors},
    isSubmitting,
  } = useFormState();
  const {publishedAt, ...values} = useWatch();
  const hasUnsavedChanges = listChangedFields(baseValues, values).length > 0;
  const errorMessage =
    Object.keys(fieldErrors).length > 0
      ? translate('content.form.invalid')
      : root?.server?.message;

  return (
    <Box
      sx={{
        position: 'sticky',
        bottom: 0,
        zIndex: 2,
        mt: 2,
        mb: -2,
        pb: 2,
        background: ({palette}) =>
          `linear-gradient(transparent, ${palette.background.default} 50%)`,
      }}>
      <Card
        sx={{
          p: 1.5,
          border: 1,
          borderColor: 'divider',
          boxShadow: ({palette}) => palette.brand.shadowFloating,
        }}>
        {errorMessage && (
          <Alert severity="error" sx={{mb: 1.5, py: 0}}>
            {errorMessage}
          </Alert>
        )}
        <Stack
          direction="row"
          sx={{
            alignItems: 'center',
            justifyContent: 'flex-end',
            flexWrap: 'wrap',
            gap: 1,
          }}>
          <Stack
            role="status"
            direction="row"
            sx={{alignItems: 'center', gap: 1, mr: 'auto', pl: 1.5}}>
            {isSubmitting && (
              <CircularProgress
                size={16}
                aria-label={translate('content.form.saving')}
              />
            )}
            <Typography variant="body2" color="textSecondary">
              {hasUnsavedChanges
                ? translate('content.form.unsaved')
                : storedRecord && translate('content.form.upToDate')}
            </Typography>
          </Stack>
          <SaveButtons
            collectionName={collectionName}
            storedRecord={storedRecord}
            isDisabled={isSubmitting}
            onSave={save}
          />
        </Stack>
      </Card>
      {hasUnsavedChanges && (
        <UnsavedChangesGuard recordPath={`/${collectionName}/${recordId}`} />
      )}
    </Box>
  );
}
