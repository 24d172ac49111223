import PhoneIphone from '@mui/icons-material/PhoneIphone';
import {Button} from '@mui/material';
import {
  getErrorReason,
  LIMITS,
  PUSH_COLLECTION_NAMES,
  pushMessageSchema,
  type CallableInput,
} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {useNotify} from 'react-admin';
import {FormProvider, useForm, useWatch} from 'react-hook-form';
import {useSearchParams} from 'react-router-dom';
import {createRequestId} from '../../shared/api/createRequestId';
import {
  useCallableMutation,
  useCallableQuery,
} from '../../shared/api/useCallable';
import {PageHeader} from '../../shared/components/PageHeader';
import {SectionCard} from '../../shared/components/SectionCard';
import {StickyBar} from '../../shared/components/StickyBar';
import {FormTextField} from '../../shared/forms/FormTextField';
import {UnsavedChangesGuard} from '../../shared/forms/UnsavedChangesGuard';
import {useSchemaResolver} from '../../shared/forms/useSchemaResolver';
import {describeError} from '../../shared/i18n/describeErrors';
import {useMessages} from '../../shared/i18n/useMessages';
import {AudienceSummary} from './AudienceSummary';
import {PreviewLayout} from './PreviewLayout';
import {SendDialog} from './SendDialog';
import {TargetFields} from './TargetFields';

type PushRequest = CallableInput<'sendPush'>;

function createEmptyRequest(searchParams: URLSearchParams): PushRequest {
  return {
    collectionName:
      PUSH_COLLECTION_NAMES.find(
        name => name === searchParams.get('collectionName'),
      ) ?? 'offers',
    recordId: searchParams.get('recordId') ?? '',
    title: '',
    message: '',
    requestId: createRequestId(),
  };
}

export function PushFormPage(): ReactElement {
  const translate = useMessages();
  const notify = useNotify();
  const [searchParams] = useSearchParams();
  const [defaultValues] = useState(() => createEmptyRequest(searchParams));
  const [unconfirmedRequest, setUnconfirmedRequest] =
    useState<PushRequest | null>(null);
  const form = useForm({
    defaultValues,
    resolver: useSchemaResolver<PushRequest>(pushMessageSchema),
  });
  const [collectionName, recordId, title, message, requestId] = useWatch({
    control: form.control,
    name: ['collectionName', 'recordId', 'title', 'message', 'requestId'],
  });
  const audienceQuery = useCallableQuery(
    'getPushAudience',
    {collectionName, recordId},
    {enabled: recordId !== ''},
  );
  const testPush = useCallableMutation('sendTestPush', {
    onSuccess: () => notify(translate('pushes.form.testSent')),
    onError: error =>
      notify(
        getErrorReason(error) === 'not-found'
          ? translate('pushes.form.noPhone')
          : describeError(translate, error),
        {type: 'error'},
      ),
  });
  const isAudienceMissing = recordId !== '' && !audienceQuery.isSuccess;

  return (
    <FormProvider {...form}>
      <PageHeader title={translate('pushes.create')} backPath="/pushes" />
      <PreviewLayout title={title} message={message}>
        <SectionCard title={translate('pushes.form.target')}>
          <TargetFields />
          {recordId && (
            <AudienceSummary
              collectionName={collectionName}
              query={audienceQuery}
            />
          )}
        </SectionCard>
        <SectionCard title={translate('pushes.form.text')}>
          <FormTextField
            name="title"
            autoComplete="off"
            label={translate('pushes.form.title')}
            helperText={`${title.length} / ${LIMITS.pushTitleLength}`}
          />
          <FormTextField
            name="message"
            multiline
            minRows={3}
            label={translate('pushes.form.message')}
            helperText={`${message.length} / ${LIMITS.pushMessageLength}`}
          />
        </SectionCard>
        <StickyBar>
          <Button
            variant="outlined"
            startIcon={<PhoneIphone />}
            disabled={isAudienceMissing}
            loading={testPush.isPending}
            onClick={form.handleSubmit(request => testPush.mutate(request))}>
            {translate('pushes.form.test')}
          </Button>
          <Button
            variant="contained"
            disabled={isAudienceMissing}
            onClick={form.handleSubmit(request =>
              setUnconfirmedRequest(request),
            )}>
            {translate('pushes.form.send')}
          </Button>
        </StickyBar>
      </PreviewLayout>
      {unconfirmedRequest && audienceQuery.data && (
        <SendDialog
          request={unconfirmedRequest}
          audienceSize={audienceQuery.data.audienceSize}
          onCancel={() => setUnconfirmedRequest(null)}
        />
      )}
      {/* The server uses requestId as the campaign's id. */}
      {(title || message) && (
        <UnsavedChangesGuard recordPath={`/pushes/${requestId}`} />
      )}
    </FormProvider>
  );
}
