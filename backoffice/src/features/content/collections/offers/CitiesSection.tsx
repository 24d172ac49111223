import Add from '@mui/icons-material/Add';
import {Button, Typography} from '@mui/material';
import {useMemo, useState, type ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {SectionCard} from '../../../../shared/components/SectionCard';
import {useMessages} from '../../../../shared/i18n/useMessages';
import {CityField} from '../../fields/CityField';
import {SegmentedControl} from '../../../../shared/components/SegmentedControl';
import {useCities} from '../../useCities';
import {findNearbyCityIds} from './nearbyCities';
import type {OfferValues} from './offerFormSchema';

export function CitiesSection(): ReactElement {
  const translate = useMessages();
  const {cities} = useCities();
  const branches = useWatch<OfferValues, 'branches'>({name: 'branches'});
  const {
    field: {value: cityIds, onChange: setCityIds},
  } = useController<OfferValues, 'cityIds'>({name: 'cityIds'});
  const [previousCityIds, setPreviousCityIds] = useState(cityIds);
  const nearbyCityIds = useMemo(
    () => findNearbyCityIds(cities, branches),
    [branches, cities],
  );
  const missingCityIds = nearbyCityIds.filter(id => !cityIds?.includes(id));

  return (
    <SectionCard title={translate('sections.visibility')}>
      <SegmentedControl
        label={translate('sections.visibility')}
        choices={[
          {value: 'cities', label: translate('offerForm.selectedCities')},
          {value: 'nationwide', label: translate('offerForm.nationwide')},
        ]}
        value={cityIds ? 'cities' : 'nationwide'}
        onChange={choice => {
          setPreviousCityIds(cityIds);
          setCityIds(
            choice === 'nationwide' ? null : (previousCityIds ?? nearbyCityIds),
          );
        }}
      />
      {cityIds ? (
        <CityField name="cityIds" hint={translate('offerForm.citiesHint')} />
      ) : (
        <Typography color="textSecondary">
          {translate('offerForm.nationwideHint')}
        </Typography>
      )}
      {cityIds && missingCityIds.length > 0 && (
        <Button
          variant="outlined"
          startIcon={<Add />}
          onClick={() => setCityIds([...cityIds, ...missingCityIds])}
          sx={{alignSelf: 'flex-start'}}>
          {translate('offerForm.addNearbyCities', {
            smart_count: missingCityIds.length,
          })}
        </Button>
      )}
    </SectionCard>
  );
}
