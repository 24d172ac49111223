import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {SegmentedControl} from '@/shared/components/SegmentedControl';
import {OfferMapView} from '../components/map/OfferMapView';
import {OfferListView} from '../components/OfferListView';
import {useOfferFilters} from '../hooks/useOfferFilters';

const VIEWS = [
  {value: 'list', icon: 'format-list-bulleted'},
  {value: 'map', icon: 'map-outline'},
] as const;
/** On a narrower screen the toggle fits beside the title only without its icons. */
const MIN_WIDTH_FOR_ICONS = 360;

export function OffersScreen(): ReactElement {
  const {t} = useTranslation();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const filterState = useOfferFilters();
  const [selectedView, setSelectedView] = useState<'list' | 'map'>('list');
  const OfferView = selectedView === 'list' ? OfferListView : OfferMapView;

  return (
    <OfferView
      filterState={filterState}
      viewToggle={
        <SegmentedControl
          accessibilityLabel={t('offers.views.label')}
          options={VIEWS.map(({value, icon}) => ({
            value,
            label: t(`offers.views.${value}`),
            icon: hasIcons ? icon : undefined,
          }))}
          selectedValue={selectedView}
          onSelect={setSelectedView}
        />
      }
    />
  );
}
