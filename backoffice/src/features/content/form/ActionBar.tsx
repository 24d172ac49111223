import {Alert, Box, Card, GlobalStyles, Stack} from '@mui/material';
import type {ContentCollectionName} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {useMessages} from '../../../shared/i18n/useMessages';
import {listChangedFields} from './formValues';
import {SaveButtons} from './SaveButtons';
import {SaveStatus} from './SaveStatus';
import {UnsavedChangesGuard} from '../../../shared/forms/UnsavedChangesGuard';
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
      {/* Keeps a field that receives focus from scrolling behind the bar. */}
      <GlobalStyles
        styles={{
          'section :is(input, textarea, button, a, [tabindex])': {
            scrollMarginBottom: 140,
          },
        }}
      />
      <Card
        sx={{
          p: 1.5,
          border: 1,
          borderColor: 'divider',
          boxShadow: ({palette}) => palette.brand.shadowFloating,
        }}>
        <Stack
          direction="row"
          sx={{
            alignItems: 'center',
            justifyContent: 'flex-end',
            flexWrap: 'wrap',
            gap: 1,
          }}>
          {errorMessage ? (
            <Alert
              severity="error"
              sx={{flex: '1 1 260px', py: 0.5, borderRadius: '14px'}}>
              {errorMessage}
            </Alert>
          ) : (
            <SaveStatus
              isSaving={isSubmitting}
              isStored={storedRecord !== undefined}
              hasUnsavedChanges={hasUnsavedChanges}
            />
          )}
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
