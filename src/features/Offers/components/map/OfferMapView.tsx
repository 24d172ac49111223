import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type LayoutChangeEvent} from 'react-native';
import {OfflineBanner} from '@/shared/components/OfflineBanner';
import {SearchField} from '@/shared/components/SearchField';
import {useContentInsets} from '@/shared/hooks/useContentInsets';
import {usePreference} from '@/shared/preferences/usePreference';
import type {OfferFilterState} from '../../hooks/useOfferFilters';
import {styles} from '../../styles/OfferMap.styles';
import {CategoryChips} from '../CategoryChips';
import {OfferMap} from './OfferMap';

interface OfferMapViewProps {
  filterState: OfferFilterState;
  viewToggle: ReactElement;
}

export function OfferMapView({
  filterState,
  viewToggle,
}: OfferMapViewProps): ReactElement {
  const {t} = useTranslation();
  const insets = useContentInsets();
  const cityId = usePreference('cityId');
  const [aspectRatio, setAspectRatio] = useState<number>();
  const {query, category} = filterState.filters;
  // The map has only in-store offers, so the list's type filter does not apply.
  const filters = useMemo(() => ({query, category}), [category, query]);

  // Only the first layout counts: the keyboard or the offline banner must not start a new search.
  function measureMap({nativeEvent: {layout}}: LayoutChangeEvent): void {
    if (aspectRatio === undefined && layout.height > 0) {
      setAspectRatio(layout.width / layout.height);
    }
  }

  return (
    <View style={styles.screen}>
      <View style={styles.header(insets.top)}>
        <View style={styles.headerContent}>
          <OfflineBanner updatedAt={0} />
          <View style={styles.searchRow}>
            <SearchField
              placeholder={t('offers.map.search')}
              initialQuery={query}
              onSearch={filterState.setQuery}
              style={styles.search}
            />
            {viewToggle}
          </View>
        </View>
        <CategoryChips
          selectedCategory={category}
          onSelect={filterState.setCategory}
        />
      </View>
      <View style={styles.mapArea} onLayout={measureMap}>
        {aspectRatio !== undefined && (
          <OfferMap key={cityId} filters={filters} aspectRatio={aspectRatio} />
        )}
      </View>
    </View>
  );
}
