import {Checkbox, type CheckboxProps} from '@mui/material';
import type {ReactElement} from 'react';

/** MUI sets only `aria-checked`, but screen readers announce the input's own `indeterminate` property. */
export function SelectionCheckbox({
  label,
  ...checkboxProps
}: CheckboxProps & {label?: string}): ReactElement {
  function setIndeterminate(input: HTMLInputElement | null): void {
    if (input) {
      input.indeterminate = checkboxProps.indeterminate ?? false;
    }
  }

  return (
    <Checkbox
      {...checkboxProps}
      slotProps={{input: {'aria-label': label, ref: setIndeterminate}}}
    />
  );
}
