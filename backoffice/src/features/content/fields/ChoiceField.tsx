import {MenuItem} from '@mui/material';
import type {ReactElement} from 'react';
import {useMessages} from '../../../shared/i18n/useMessages';
import {getChoices, type ChoiceFieldName} from '../choices';
import {ContentField} from './ContentField';

interface ChoiceFieldProps {
  name: ChoiceFieldName;
  /** Adds a choice that clears the field. */
  emptyLabel?: string;
}

export function ChoiceField({
  name,
  emptyLabel,
}: ChoiceFieldProps): ReactElement {
  const translate = useMessages();

  return (
    <ContentField name={name} select slotProps={{select: {displayEmpty: true}}}>
      {emptyLabel && <MenuItem value="">{emptyLabel}</MenuItem>}
      {getChoices(translate, name).map(({value, label}) => (
        <MenuItem key={value} value={value}>
          {label}
        </MenuItem>
      ))}
    </ContentField>
  );
}
