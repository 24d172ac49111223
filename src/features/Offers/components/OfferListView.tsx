import type {OfferSummary} from '@zuckerl/contracts';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from '@/shared/components/PagedList';
import {Screen} from '@/shared/components/Screen';
import {SearchField} from '@/shared/components/SearchField';
import type {StatusMessageProps} from '@/shared/components/StatusMessage';
import {usePreference} from '@/shared/preferences/usePreference';
import {useEmptyCityMessage} from '../hooks/useEmptyCityMessage';
import type {OfferFilterState} from '../hooks/useOfferFilters';
import {useOfferList} from '../hooks/useOfferList';
import {useUserCoordinates} from '../hooks/useUserCoordinates';
import {styles} from '../styles/OfferListView.styles';
import {CategoryChips} from './CategoryChips';
import {OfferCard} from './OfferCard';
import {ResultBar} from './ResultBar';

interface OfferListViewProps {
  filterState: OfferFilterState;
  viewToggle: ReactElement;
}

export function OfferListView({
  filterState,
  viewToggle,
}: OfferListViewProps): ReactElement {
  const {t} = useTranslation();
  const {filters} = filterState;
  const cityId = usePreference('cityId');
  const query = useOfferList(filters);
  const {userCoordinates} = useUserCoordinates();
  const emptyCityMessage = useEmptyCityMessage();
  const renderOffer = useCallback(
    (offer: OfferSummary) => (
      <OfferCard offer={offer} userCoordinates={userCoordinates} />
    ),
    [userCoordinates],
  );

  const filterValues = Object.values(filters);
  const noMatchesMessage: StatusMessageProps = {
    illustration: 'magnifyingGlassTiltedLeft',
    title: t('offers.noMatches.title'),
    description: t('offers.noMatches.description'),
    action: {
      label: t('offers.noMatches.action'),
      variant: 'tonal',
      onPress: filterState.resetFilters,
    },
  };

  return (
    <Screen
      kind="tab"
      title={t('offers.title')}
      headerAccessory={viewToggle}
      updatedAt={query.updatedAt}>
      <SearchField
        key={filterState.resetCount}
        placeholder={t('offers.search')}
        initialQuery={filters.query}
        onSearch={filterState.setQuery}
        style={styles.search}
      />
      <CategoryChips
        selectedCategory={filters.category}
        onSelect={filterState.setCategory}
      />
      <ResultBar
        query={query}
        selectedKind={filters.kind}
        onSelectKind={filterState.setKind}
      />
      <PagedList
        key={[cityId, ...filterValues].join()}
        query={query}
        renderItem={renderOffer}
        cardVariant="cover"
        emptyMessage={
          filterValues.some(Boolean) ? noMatchesMessage : emptyCityMessage
        }
      />
    </Screen>
  );
}
