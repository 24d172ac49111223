import type {ReactElement} from 'react';
import {TextInput} from 'react-native';
import type {DateTimePickerProps} from '@/shared/services/dateTimePicker';

export const DATE_TIME_PICKER_LABEL = 'Date and time picker';

/** Typing an instant picks it, and an empty text cancels. */
export function TestDateTimePicker({
  onChange,
  onDone,
  onCancel,
}: DateTimePickerProps): ReactElement {
  function pickInstant(instant: string): void {
    onChange(new Date(instant));
    onDone();
  }

  return (
    <TextInput
      aria-label={DATE_TIME_PICKER_LABEL}
      onChangeText={text => (text ? pickInstant(text) : onCancel())}
    />
  );
}
