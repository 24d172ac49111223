import type {OutlinedTextFieldProps} from '@mui/material';
import type {ReactElement} from 'react';
import {FormTextField} from '../../../shared/forms/FormTextField';
import {useMessages, type MessageKey} from '../../../shared/i18n/useMessages';
import type {FieldName} from '../messages/fieldMessages';

const ORDER_MESSAGE_KEYS: Partial<Record<FieldName, MessageKey>> = {
  drawAt: 'fieldErrors.drawBeforeEnd',
  maxAge: 'fieldErrors.belowMinAge',
};

interface ContentFieldProps extends Omit<OutlinedTextFieldProps, 'variant'> {
  name: FieldName;
  hintKey?: MessageKey;
  isOptional?: boolean;
  ruleMessages?: Record<string, string>;
}

/** A text field that takes its label from `name`. */
export function ContentField({
  name,
  hintKey,
  isOptional = false,
  ...textFieldProps
}: ContentFieldProps): ReactElement {
  const translate = useMessages();
  const label = translate(`fields.${name}`);

  return (
    <FormTextField
      name={name}
      label={isOptional ? translate('fieldHints.optional', {label}) : label}
      helperText={hintKey && translate(hintKey)}
      ruleMessages={{
        order: translate(
          ORDER_MESSAGE_KEYS[name] ?? 'fieldErrors.endBeforeStart',
        ),
      }}
      autoComplete="off"
      {...textFieldProps}
    />
  );
}
