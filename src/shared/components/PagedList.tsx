import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PagedQueryState} from '../api/usePagedQuery';
import {useRefreshControl} from '../hooks/useRefreshControl';
import {styles} from '../styles/PagedList.styles';
import {ItemList} from './ItemList';
import type {SkeletonVariant} from './ListSkeleton';
import {Notice} from './Notice';
import {QueryStateView} from './QueryStateView';
import {Spinner} from './Spinner';
import {StatusMessage, type StatusMessageProps} from './StatusMessage';

const ESTIMATED_ROW_HEIGHTS: Record<SkeletonVariant, number> = {
  cover: 250,
  compact: 120,
  text: 200,
};
const SKELETON_CARD_COUNT = 5;

interface PagedListProps<Item> {
  query: PagedQueryState<Item>;
  /** Rows render again when its identity changes, so define it outside the component. */
  renderItem: (item: Item, index: number) => ReactElement;
  cardVariant: SkeletonVariant;
  emptyMessage: StatusMessageProps;
}

/** A server list with paging, pull-to-refresh and all query states. A new `key` scrolls it to the top. */
export function PagedList<Item extends {id: string}>({
  query,
  renderItem,
  cardVariant,
  emptyMessage,
}: PagedListProps<Item>): ReactElement {
  const {t} = useTranslation();
  const refreshControl = useRefreshControl(query.refetch);
  const renderRow = useCallback(
    (item: Item, index: number) => (
      <View style={styles.row}>{renderItem(item, index)}</View>
    ),
    [renderItem],
  );

  const footer =
    query.nextPageStatus === 'idle' ? null : (
      <View style={styles.footer}>
        {query.nextPageStatus === 'loading' ? (
          <Spinner />
        ) : (
          <Notice
            message={t('common.loadError.nextPage')}
            action={{label: t('common.retry'), onPress: query.loadNextPage}}
          />
        )}
      </View>
    );

  return (
    <QueryStateView
      query={query}
      skeletonCards={Array<SkeletonVariant>(SKELETON_CARD_COUNT).fill(
        cardVariant,
      )}>
      {items =>
        items.length === 0 ? (
          <StatusMessage {...emptyMessage} refreshControl={refreshControl} />
        ) : (
          <ItemList
            items={items}
            renderItem={renderRow}
            estimatedItemSize={ESTIMATED_ROW_HEIGHTS[cardVariant]}
            refreshControl={refreshControl}
            onEndReached={query.loadNextPage}
            ListFooterComponent={footer}
          />
        )
      }
    </QueryStateView>
  );
}
