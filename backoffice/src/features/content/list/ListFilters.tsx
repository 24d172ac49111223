import Search from '@mui/icons-material/Search';
import {Box, InputAdornment, Stack} from '@mui/material';
import {LIMITS, type ContentCollectionName} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {FilterLiveForm} from 'react-admin';
import {useController} from 'react-hook-form';
import {FormTextField} from '../../../shared/forms/FormTextField';
import {useMessages} from '../../../shared/i18n/useMessages';
import {getChoices} from '../choices';
import {ChoiceField} from '../fields/ChoiceField';
import {PartnerField} from '../fields/PartnerField';
import {SegmentedControl} from '../../../shared/components/SegmentedControl';
import {hasDrafts} from '../publication';
import {LIST_LAYOUTS} from './listLayouts';

const DEBOUNCE_MS = 200;

const EXPIRING_COLLECTION_NAMES: ContentCollectionName[] = [
  'offers',
  'contests',
  'polls',
  'jobs',
];

function isStateFilterOffered(
  collectionName: ContentCollectionName,
  state: string,
): boolean {
  if (state === 'ended') {
    return EXPIRING_COLLECTION_NAMES.includes(collectionName);
  }
  return state === 'archived' || hasDrafts(collectionName);
}

interface ListFiltersProps {
  collectionName: ContentCollectionName;
}

function StateFilter({collectionName}: ListFiltersProps): ReactElement {
  const translate = useMessages();
  const {field} = useController({name: 'contentState'});
  const stateChoices = getChoices(translate, 'contentState').filter(({value}) =>
    isStateFilterOffered(collectionName, value),
  );

  return (
    <SegmentedControl
      label={translate('fields.contentState')}
      choices={[
        {value: '', label: translate('content.list.all')},
        ...stateChoices,
      ]}
      value={field.value ?? ''}
      onChange={field.onChange}
    />
  );
}

export function ListFilters({collectionName}: ListFiltersProps): ReactElement {
  const translate = useMessages();
  const allLabel = translate('content.list.all');

  return (
    <FilterLiveForm debounce={DEBOUNCE_MS}>
      <Stack
        role="search"
        direction="row"
        sx={{
          flexWrap: 'wrap',
          gap: 1.5,
          '& > *': {flex: '1 1 150px', maxWidth: {sm: 240}},
        }}>
        <FormTextField
          name="q"
          type="search"
          label={translate('content.list.search')}
          sx={{'&&': {flex: '2 1 260px', maxWidth: {sm: 440}}}}
          slotProps={{
            htmlInput: {maxLength: LIMITS.searchQueryLength},
            input: {
              startAdornment: (
                <InputAdornment position="start">
                  <Search />
                </InputAdornment>
              ),
            },
          }}
        />
        {collectionName === 'offers' && <PartnerField placeholder={allLabel} />}
        {LIST_LAYOUTS[collectionName].filterFields.map(name => (
          <ChoiceField key={name} name={name} emptyLabel={allLabel} />
        ))}
      </Stack>
      <Box sx={{my: 2}}>
        <StateFilter collectionName={collectionName} />
      </Box>
    </FilterLiveForm>
  );
}
