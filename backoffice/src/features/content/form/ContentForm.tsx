import {Box, Stack} from '@mui/material';
import {useEffect, useRef, type ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {FORM_DEFINITIONS} from '../collections';
import {PhoneFrame} from '../preview/PhoneFrame';
import {ActionBar} from './ActionBar';
import {ConflictDialog} from './ConflictDialog';
import {FormHeader} from './FormHeader';
import {useContentEditor, type ContentEditorOptions} from './useContentEditor';

export function ContentForm(options: ContentEditorOptions): ReactElement {
  const {collectionName} = options;
  const {Fields, Preview} = FORM_DEFINITIONS[collectionName];
  const editor = useContentEditor(options);
  const {form, storedRecord, conflict} = editor;
  const {isSubmitting, submitCount} = form.formState;
  const fieldsRef = useRef<HTMLDivElement>(null);

  // react-hook-form would focus the first error while the fields are still inert.
  useEffect(() => {
    const invalidField = fieldsRef.current?.querySelector<HTMLElement>(
      '[aria-invalid="true"], [role="alert"]',
    );
    invalidField?.focus({preventScroll: true});
    invalidField?.scrollIntoView({block: 'center'});
  }, [submitCount]);

  return (
    <FormProvider {...form}>
      <Box sx={{maxWidth: Preview ? undefined : 800}}>
        <FormHeader collectionName={collectionName} record={storedRecord} />
        <Stack
          direction={{lg: 'row'}}
          sx={{alignItems: {lg: 'flex-start'}, gap: 3}}>
          {/* A save resets the form, which would discard input made while it is pending. */}
          <Stack
            ref={fieldsRef}
            inert={isSubmitting}
            sx={{flex: 1, minWidth: 0, gap: 2}}>
            <Fields recordId={storedRecord?.id} />
          </Stack>
          {Preview && (
            <PhoneFrame collectionName={collectionName}>
              <Preview />
            </PhoneFrame>
          )}
        </Stack>
        <ActionBar collectionName={collectionName} editor={editor} />
      </Box>
      {conflict && (
        <ConflictDialog
          conflict={conflict}
          onResolve={discardedFields =>
            editor.resolveConflict(conflict, discardedFields)
          }
          onCancel={editor.dismissConflict}
        />
      )}
    </FormProvider>
  );
}
