import type {ComponentProps, ReactElement} from 'react';
import {ContentField} from './ContentField';

/** A text input, because a number input reports invalid text as empty and changes on scroll. */
export function IntegerField(
  props: ComponentProps<typeof ContentField>,
): ReactElement {
  return (
    <ContentField {...props} slotProps={{htmlInput: {inputMode: 'numeric'}}} />
  );
}
