import {FEDERAL_STATES, type FederalState} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DropdownButton} from '@/shared/components/DropdownButton';
import {OptionSheet} from '@/shared/components/OptionSheet';

interface RegionFilterProps {
  /** Undefined for all of Austria. */
  region: FederalState | undefined;
  onSelect: (region: FederalState | undefined) => void;
}

export function RegionFilter({
  region,
  onSelect,
}: RegionFilterProps): ReactElement {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = region ?? t('common.nationwide');

  return (
    <>
      <DropdownButton
        icon="map-marker"
        label={label}
        accessibilityLabel={`${t('career.region')}: ${label}`}
        isHighlighted={region !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('career.region')}
          options={[
            {value: undefined, label: t('common.nationwide')},
            ...FEDERAL_STATES.map(state => ({value: state, label: state})),
          ]}
          selectedValue={region}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
