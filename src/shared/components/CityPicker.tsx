import type {City} from '@zuckerl/contracts';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {searchCities} from '../cities/searchCities';
import {useCities} from '../cities/useCities';
import {styles} from '../styles/CityPicker.styles';
import {ItemList} from './ItemList';
import {OptionRow} from './OptionRow';
import {SearchField} from './SearchField';
import {StatusMessage} from './StatusMessage';

interface CityPickerProps {
  selectedCityId: string | undefined;
  onSelect: (city: City) => void;
}

export function CityPicker({
  selectedCityId,
  onSelect,
}: CityPickerProps): ReactElement {
  const {t} = useTranslation();
  const cities = useCities();
  const [query, setQuery] = useState('');
  const matchingCities = useMemo(
    () => searchCities(cities, query),
    [cities, query],
  );

  function selectCity(city: City): void {
    Keyboard.dismiss();
    onSelect(city);
  }

  return (
    <View style={styles.picker}>
      <SearchField
        placeholder={t('common.cities.search')}
        onSearch={setQuery}
        debounceMs={0}
      />
      {matchingCities.length === 0 ? (
        <StatusMessage
          illustration="worldMap"
          title={t('common.cities.emptyTitle')}
          description={t('common.cities.emptyDescription')}
        />
      ) : (
        <View style={styles.list}>
          <ItemList
            key={query}
            items={matchingCities}
            estimatedItemSize={58}
            horizontalPadding={6}
            renderItem={city => (
              <OptionRow
                label={city.name}
                caption={city.state}
                isSelected={city.id === selectedCityId}
                onPress={() => selectCity(city)}
              />
            )}
          />
        </View>
      )}
    </View>
  );
}
