import {
  ApiError,
  type ContentCollectionName,
  type ContentRecord,
} from '@zuckerl/contracts';
import {useMemo, useState} from 'react';
import {useDataProvider, useNotify, useRefresh} from 'react-admin';
import {useForm, type FieldValues, type UseFormReturn} from 'react-hook-form';
import {useNavigate} from 'react-router-dom';
import {useSchemaResolver} from '../../../shared/forms/useSchemaResolver';
import {
  describeError,
  describeFieldIssue,
} from '../../../shared/i18n/describeErrors';
import {useMessages} from '../../../shared/i18n/useMessages';
import {FORM_DEFINITIONS} from '../collections';
import {
  DRAFT_PUBLICATION,
  getSaveOutcome,
  isSamePublication,
  type Publication,
} from '../publication';
import {createFormValues} from './formDefinition';
import {
  listChangedFields,
  mergeVersions,
  type ConflictVersions,
  type FormValues,
} from './formValues';
import {createRecordId, saveRecord} from './saveRecord';

export interface ContentEditorOptions {
  collectionName: ContentCollectionName;
  /** The record to edit, or with `isNew` the one to duplicate. */
  sourceRecord?: ContentRecord;
  isNew: boolean;
}

export interface Conflict extends ConflictVersions {
  remoteRecord: ContentRecord;
  hasPublicationChanged: boolean;
}

export interface ContentEditor {
  form: UseFormReturn<FormValues>;
  recordId: string;
  storedRecord: ContentRecord | undefined;
  /** The values that the form has when nothing is unsaved. */
  baseValues: FormValues;
  conflict: Conflict | null;
  /** Validates the form and saves it together with a change to its publication. */
  save: (change?: Partial<Publication>) => void;
  resolveConflict: (conflict: Conflict, discardedFields: string[]) => void;
  dismissConflict: () => void;
}

export function useContentEditor({
  collectionName,
  sourceRecord,
  isNew,
}: ContentEditorOptions): ContentEditor {
  const definition = FORM_DEFINITIONS[collectionName];
  const translate = useMessages();
  const dataProvider = useDataProvider();
  const notify = useNotify();
  const refresh = useRefresh();
  const navigate = useNavigate();
  const [storedRecord, setStoredRecord] = useState(
    isNew ? undefined : sourceRecord,
  );
  const [recordId] = useState(() => storedRecord?.id ?? createRecordId());
  const [conflict, setConflict] = useState<Conflict | null>(null);
  const baseValues = useMemo(
    () => createFormValues(definition, storedRecord ?? sourceRecord),
    [definition, sourceRecord, storedRecord],
  );
  const form = useForm<FormValues>({
    defaultValues: baseValues as FieldValues,
    resolver: useSchemaResolver(definition.schema),
    shouldFocusError: false,
  });
  const {publishedAt, isArchived} = storedRecord ?? DRAFT_PUBLICATION;

  function showSaveError(error: unknown): void {
    const {field, rule, limit} = error instanceof ApiError ? error.details : {};
    if (field && rule && field in baseValues) {
      form.setError(field, {
        type: rule,
        message: describeFieldIssue(
          translate,
          {rule, limit},
          form.getValues(field),
        ),
      });
      // The refusal shows that data beside the form, such as a poll's votes, is out of date.
      refresh();
    } else {
      form.setError('root.server', {message: describeError(translate, error)});
    }
  }

  async function submitValues(
    values: FormValues,
    publication: Publication,
  ): Promise<void> {
    const data = {
      ...definition.schema.cast(values),
      ...publication,
      id: recordId,
      revision: storedRecord?.revision,
    };
    const {record, isConflict} = await saveRecord(
      dataProvider,
      collectionName,
      data,
    );
    const local = createFormValues(definition, data);
    const remote = createFormValues(definition, record);
    // A retry after a lost response conflicts with its own first attempt.
    const isAlreadyStored =
      listChangedFields(local, remote).length === 0 &&
      isSamePublication(publication, record);
    if (isConflict && !isAlreadyStored) {
      setConflict({
        base: baseValues,
        local,
        remote,
        remoteRecord: record,
        hasPublicationChanged: !isSamePublication(
          {publishedAt, isArchived},
          record,
        ),
      });
      return;
    }
    setStoredRecord(record);
    form.reset(remote);
    notify(
      `content.outcomes.${getSaveOutcome({publishedAt, isArchived}, record)}`,
    );
    refresh();
    if (isNew) {
      void navigate(`/${collectionName}/${recordId}`, {
        replace: true,
        state: {_scrollToTop: true},
      });
    }
  }

  return {
    form,
    recordId,
    storedRecord,
    baseValues,
    conflict,
    save(change) {
      const publication = {publishedAt, isArchived, ...change};
      // The schemas are stricter for published records.
      form.setValue('publishedAt', publication.publishedAt);
      void form.handleSubmit(values =>
        submitValues(values, publication).catch(showSaveError),
      )();
    },
    resolveConflict(resolvedConflict, discardedFields) {
      setStoredRecord(resolvedConflict.remoteRecord);
      form.reset(mergeVersions(resolvedConflict, discardedFields));
      setConflict(null);
      notify('conflict.merged');
      refresh();
    },
    dismissConflict: () => setConflict(null),
  };
}
