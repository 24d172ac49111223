import {
  OFFER_KINDS,
  type OfferKind,
  type OfferSummary,
} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {PagedQueryState} from '@/shared/api/usePagedQuery';
import {useSelectedCity} from '@/shared/cities/useCities';
import {AppText} from '@/shared/components/AppText';
import {SegmentedControl} from '@/shared/components/SegmentedControl';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {styles} from '../styles/OfferListView.styles';

interface ResultBarProps {
  query: PagedQueryState<OfferSummary>;
  selectedKind: OfferKind | undefined;
  onSelectKind: (kind: OfferKind | undefined) => void;
}

/** The number of offers and the type filter. */
export function ResultBar({
  query: {totalCount, errorReason},
  selectedKind,
  onSelectKind,
}: ResultBarProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const city = useSelectedCity();
  const {fontScale} = useWindowDimensions();

  return (
    <View style={styles.resultBar}>
      <View style={styles.count(fontScale)}>
        {totalCount === undefined ? (
          errorReason === null && <View style={styles.countSkeleton} />
        ) : (
          <AppText
            variant="label"
            accessibilityLiveRegion="polite"
            maxFontSizeMultiplier={1.5}
            style={styles.countText}>
            {t('offers.count', {
              count: totalCount,
              formattedCount: formatNumber(totalCount),
              city: city.name,
            })}
          </AppText>
        )}
      </View>
      <SegmentedControl<OfferKind | 'all'>
        isCompact
        accessibilityLabel={t('offers.kinds.label')}
        options={[
          {value: 'all', label: t('common.all')},
          ...OFFER_KINDS.map(kind => ({
            value: kind,
            label: t(`offers.kinds.${kind}`),
          })),
        ]}
        selectedValue={selectedKind ?? 'all'}
        onSelect={value => onSelectKind(value === 'all' ? undefined : value)}
      />
    </View>
  );
}
