import {
  getViennaDateTime,
  parseViennaDateTime,
} from '@zuckerl/contracts/viennaTime';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {FieldName} from '../messages/fieldMessages';
import {ContentField} from './ContentField';

/** Holds an ISO instant, and shows and reads it as Vienna time. */
export function InstantField({name}: {name: FieldName}): ReactElement {
  const {field} = useController({name});
  // A half-typed year does not survive the conversion, so the input keeps its own text until blur.
  const [typedText, setTypedText] = useState<string | null>(null);

  return (
    <ContentField
      name={name}
      type="datetime-local"
      hintKey="fieldHints.viennaTime"
      value={
        typedText ??
        (field.value ? getViennaDateTime(new Date(field.value)) : '')
      }
      onChange={({target: {value}}) => {
        setTypedText(value);
        field.onChange(parseViennaDateTime(value).toJSON() ?? '');
      }}
      onBlur={() => setTypedText(null)}
      // Without a maximum, Chromium accepts six digits for the year.
      slotProps={{htmlInput: {max: '2099-12-31T23:59'}}}
    />
  );
}
