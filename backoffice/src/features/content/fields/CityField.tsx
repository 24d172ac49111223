import {Autocomplete, TextField} from '@mui/material';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {describeError} from '../../../shared/i18n/describeErrors';
import {useMessages} from '../../../shared/i18n/useMessages';
import {useCities} from '../useCities';

interface CityFieldProps {
  /** `cityId` holds one city and `cityIds` several. */
  name: 'cityId' | 'cityIds';
  hint?: string;
}

export function CityField({name, hint}: CityFieldProps): ReactElement {
  const translate = useMessages();
  const {
    cities,
    getCityName,
    isPending,
    error: loadError,
    refetch,
  } = useCities();
  const {
    field: {ref, value, onChange},
    fieldState: {error},
  } = useController({name});
  const isMultiple = name === 'cityIds';
  const validationMessage =
    error?.type === 'min' ? translate('fieldErrors.noCity') : error?.message;
  const errorMessage = loadError
    ? describeError(translate, loadError)
    : validationMessage;

  return (
    <Autocomplete<string, boolean>
      multiple={isMultiple}
      autoHighlight
      limitTags={12}
      options={cities.map(city => city.id)}
      getOptionKey={cityId => cityId}
      getOptionLabel={getCityName}
      value={value || (isMultiple ? [] : null)}
      onChange={(_, selection) => onChange(selection)}
      onOpen={() => loadError && refetch()}
      loading={isPending}
      loadingText={translate('common.loading')}
      noOptionsText={translate('content.list.noMatchTitle')}
      clearText={translate('content.actions.clear')}
      closeText={translate('common.close')}
      openText={translate('content.actions.open')}
      renderInput={inputProps => (
        <TextField
          {...inputProps}
          inputRef={ref}
          label={translate(`fields.${name}`)}
          error={Boolean(errorMessage)}
          helperText={errorMessage ?? hint}
        />
      )}
    />
  );
}
