import {TextField} from '@mui/material';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useMessages} from '../../../shared/i18n/useMessages';
import {parseCoordinates} from '../../../shared/forms/parseCoordinates';

/** One input for the form's `lat` and `lng`. */
export function CoordinatesField(): ReactElement {
  const translate = useMessages();
  const {
    field: {ref, ...latitude},
    fieldState: latitudeState,
  } = useController({name: 'lat'});
  const {field: longitude, fieldState: longitudeState} = useController({
    name: 'lng',
  });
  const [typedText, setTypedText] = useState<string | null>(null);
  const hasCoordinates = typeof latitude.value === 'number';
  const error = latitudeState.error ?? longitudeState.error;

  return (
    <TextField
      label={translate('fields.coordinates')}
      autoComplete="off"
      inputRef={ref}
      value={
        typedText ??
        (hasCoordinates ? `${latitude.value}, ${longitude.value}` : '')
      }
      onChange={({target: {value}}) => {
        const coordinates = parseCoordinates(value);
        setTypedText(value);
        latitude.onChange(coordinates?.lat ?? null);
        longitude.onChange(coordinates?.lng ?? null);
      }}
      onBlur={() => {
        if (hasCoordinates) {
          setTypedText(null);
        }
      }}
      error={Boolean(error)}
      helperText={
        error && hasCoordinates
          ? error.message
          : translate('fieldHints.coordinates')
      }
    />
  );
}
