import type {Branch} from '@zuckerl/contracts';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ItemList} from '@/shared/components/ItemList';
import {QueryStateView} from '@/shared/components/QueryStateView';
import {Screen} from '@/shared/components/Screen';
import {SearchField} from '@/shared/components/SearchField';
import {StatusMessage} from '@/shared/components/StatusMessage';
import type {RootScreenProps} from '@/shared/routes/routeParams';
import {BranchRow} from '../components/detail/BranchRow';
import {useOffer} from '../hooks/useOffer';
import {useUserCoordinates} from '../hooks/useUserCoordinates';
import {styles} from '../styles/OfferListView.styles';
import {createBranchSearch} from '../utils/createBranchSearch';

const ESTIMATED_ROW_HEIGHT = 60;

export function OfferBranchesScreen({
  route,
}: RootScreenProps<'OfferBranches'>): ReactElement {
  const {t} = useTranslation();
  const query = useOffer(route.params.offerId);
  const {userCoordinates} = useUserCoordinates();
  const [searchText, setSearchText] = useState('');
  const branches = query.data?.detail && query.data.branches;
  const searchBranches = useMemo(
    () => branches && createBranchSearch(branches),
    [branches],
  );
  const renderBranch = useCallback(
    (branch: Branch, index: number) => (
      <BranchRow
        branch={branch}
        userCoordinates={userCoordinates}
        hasDivider={index > 0}
      />
    ),
    [userCoordinates],
  );

  return (
    <Screen title={t('offers.branches.title')} updatedAt={query.updatedAt}>
      <SearchField
        placeholder={t('offers.branches.search')}
        onSearch={setSearchText}
        style={styles.search}
      />
      <QueryStateView
        query={{...query, data: searchBranches?.(searchText)}}
        skeletonCards={['text', 'text', 'text']}>
        {matches =>
          matches.length === 0 ? (
            <StatusMessage
              illustration="roundPushpin"
              title={t('offers.branches.emptyTitle')}
              description={t('offers.branches.emptyDescription')}
            />
          ) : (
            <ItemList
              key={searchText}
              items={matches}
              renderItem={renderBranch}
              estimatedItemSize={ESTIMATED_ROW_HEIGHT}
            />
          )
        }
      </QueryStateView>
    </Screen>
  );
}
