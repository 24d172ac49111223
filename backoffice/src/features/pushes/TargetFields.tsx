import {
  PUSH_COLLECTION_NAMES,
  type CallableInput,
  type PushTarget,
} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {createRequestId} from '../../shared/api/createRequestId';
import {RecordPicker} from '../../shared/components/RecordPicker';
import {SegmentedControl} from '../../shared/components/SegmentedControl';
import {useMessages} from '../../shared/i18n/useMessages';

export function TargetFields(): ReactElement {
  const translate = useMessages();
  const {setValue} = useFormContext<CallableInput<'sendPush'>>();
  const {field: collectionField} = useController<PushTarget, 'collectionName'>({
    name: 'collectionName',
  });
  const {field: recordField, fieldState} = useController<
    PushTarget,
    'recordId'
  >({name: 'recordId'});

  function selectRecord(recordId: string): void {
    recordField.onChange(recordId);
    // Another record is another campaign, whereas a retry with edited text is the same one.
    setValue('requestId', createRequestId());
  }

  return (
    <>
      <SegmentedControl
        label={translate('pushes.form.target')}
        choices={PUSH_COLLECTION_NAMES.map(value => ({
          value,
          label: translate(`pushes.collections.${value}`),
        }))}
        value={collectionField.value}
        onChange={collectionName => {
          collectionField.onChange(collectionName);
          selectRecord('');
        }}
      />
      <RecordPicker
        key={collectionField.value}
        collectionName={collectionField.value}
        label={translate(`pushes.collections.${collectionField.value}`)}
        recordId={recordField.value}
        errorMessage={fieldState.error?.message}
        onChange={selectRecord}
      />
    </>
  );
}
