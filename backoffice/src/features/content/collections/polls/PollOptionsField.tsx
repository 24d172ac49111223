import Add from '@mui/icons-material/Add';
import DeleteOutline from '@mui/icons-material/DeleteOutline';
import LockOutlined from '@mui/icons-material/LockOutlined';
import {Alert, Button, IconButton} from '@mui/material';
import {LIMITS, type ContentInput, type PollOption} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useFieldArray, useFormContext, useWatch} from 'react-hook-form';
import {FormTextField} from '../../../../shared/forms/FormTextField';
import {useMessages} from '../../../../shared/i18n/useMessages';

interface PollOptionsFieldProps {
  /** The stored options, once the poll has votes. */
  lockedOptions: PollOption[] | undefined;
}

export function PollOptionsField({
  lockedOptions,
}: PollOptionsFieldProps): ReactElement {
  const translate = useMessages();
  const {control, clearErrors} = useFormContext<ContentInput<'polls'>>();
  const {fields, append, remove, replace} = useFieldArray({
    control,
    name: 'options',
  });
  const options = useWatch({control, name: 'options'});
  const isLocked = lockedOptions !== undefined;
  const canRemove = !isLocked && fields.length > LIMITS.minPollOptionCount;
  // The first vote can arrive while the editor is changing the options.
  const hasRefusedChanges =
    isLocked &&
    (options.length !== lockedOptions.length ||
      options.some(({label}, index) => label !== lockedOptions[index]?.label));

  function restoreOptions(storedOptions: PollOption[]): void {
    replace(storedOptions.map(({id, label}) => ({id, label})));
    clearErrors('options');
  }

  return (
    <>
      {fields.map((field, index) => (
        <FormTextField
          key={field.id}
          name={`options.${index}.label`}
          label={translate('pollForm.option', {number: index + 1})}
          autoComplete="off"
          disabled={isLocked}
          slotProps={{
            input: {
              endAdornment: canRemove && (
                <IconButton
                  edge="end"
                  aria-label={translate('pollForm.removeOption', {
                    number: index + 1,
                  })}
                  onClick={() => remove(index)}>
                  <DeleteOutline />
                </IconButton>
              ),
            },
          }}
        />
      ))}
      {isLocked && (
        <Alert
          role={hasRefusedChanges ? 'alert' : 'note'}
          severity={hasRefusedChanges ? 'error' : 'info'}
          icon={<LockOutlined />}
          action={
            hasRefusedChanges && (
              <Button
                size="small"
                color="inherit"
                onClick={() => restoreOptions(lockedOptions)}>
                {translate('pollForm.restoreOptions')}
              </Button>
            )
          }>
          {translate('fieldRules.locked')}
        </Alert>
      )}
      {!isLocked && fields.length < LIMITS.maxPollOptionCount && (
        <Button
          variant="outlined"
          startIcon={<Add />}
          onClick={() => append({label: ''})}
          sx={{alignSelf: 'flex-start'}}>
          {translate('pollForm.addOption')}
        </Button>
      )}
    </>
  );
}
