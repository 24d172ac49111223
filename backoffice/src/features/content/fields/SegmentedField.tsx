import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useMessages} from '../../../shared/i18n/useMessages';
import {getChoices, type ChoiceFieldName} from '../choices';
import {SegmentedControl} from '../../../shared/components/SegmentedControl';

export function SegmentedField({name}: {name: ChoiceFieldName}): ReactElement {
  const translate = useMessages();
  const {field} = useController({name});

  return (
    <SegmentedControl
      label={translate(`fields.${name}`)}
      choices={getChoices(translate, name)}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
