import {Autocomplete, Box, TextField} from '@mui/material';
import {keepPreviousData} from '@tanstack/react-query';
import {
  LIMITS,
  type CallableInput,
  type ContentCollectionName,
  type ContentListItem,
} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {useDebouncedEvent, useTranslate} from 'react-admin';
import {useCallableQuery} from '../api/useCallable';
import {useContentListItem} from '../api/useContentListItem';
import {ContentStateTag} from './ContentStateTag';
import {getRecordTitle} from '../api/getRecordTitle';
import {describeError} from '../i18n/describeErrors';
import {RemoteImage} from './RemoteImage';
import {RowText} from './RowText';

const DEBOUNCE_MS = 200;

interface RecordPickerProps {
  collectionName: ContentCollectionName;
  filters?: CallableInput<'listContentRecords'>['filters'];
  label: string;
  /** Empty while no record is selected. */
  recordId: string;
  errorMessage?: string;
  onChange: (recordId: string) => void;
}

/** Selects one record of a collection by searching on the server. */
export function RecordPicker({
  collectionName,
  filters,
  label,
  recordId,
  errorMessage,
  onChange,
}: RecordPickerProps): ReactElement {
  const translate = useTranslate();
  const [query, setQuery] = useState('');
  const [pickedRecord, setPickedRecord] = useState<ContentListItem | null>(
    null,
  );
  const setQueryDebounced = useDebouncedEvent(setQuery, DEBOUNCE_MS);
  const storedRecord = useContentListItem(collectionName, recordId);
  const {data, error, isFetching} = useCallableQuery(
    'listContentRecords',
    {collectionName, filters, query},
    {placeholderData: keepPreviousData},
  );
  const helperText = error ? describeError(translate, error) : errorMessage;

  return (
    <Autocomplete
      autoHighlight
      options={data?.items ?? []}
      value={
        pickedRecord?.id === recordId ? pickedRecord : (storedRecord ?? null)
      }
      loading={isFetching}
      filterOptions={options => options}
      getOptionKey={record => record.id}
      getOptionLabel={getRecordTitle}
      isOptionEqualToValue={(option, value) => option.id === value.id}
      onChange={(_, record) => {
        setPickedRecord(record);
        onChange(record?.id ?? '');
      }}
      onInputChange={(_, text, reason) =>
        setQueryDebounced(
          reason === 'input' ? text.slice(0, LIMITS.searchQueryLength) : '',
        )
      }
      clearText={translate('ra.action.clear_input_value')}
      closeText={translate('ra.action.close')}
      openText={translate('ra.action.open')}
      loadingText={translate('common.loading')}
      noOptionsText={translate('common.notFound')}
      renderOption={({key, ...optionProps}, record) => (
        <Box component="li" key={key} {...optionProps} sx={{gap: 1.5}}>
          {'imageUrl' in record && (
            <RemoteImage
              url={record.imageUrl}
              width={48}
              height={40}
              radius={8}
            />
          )}
          <RowText
            title={getRecordTitle(record)}
            caption={'partnerName' in record && record.partnerName}
          />
          {record.contentState !== 'live' && (
            <ContentStateTag state={record.contentState} />
          )}
        </Box>
      )}
      renderInput={inputProps => (
        <TextField
          {...inputProps}
          label={label}
          placeholder={translate('ra.action.search')}
          error={Boolean(helperText)}
          helperText={helperText}
        />
      )}
    />
  );
}
