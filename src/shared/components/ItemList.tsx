import {
  LegendList,
  type LegendListProps,
  type LegendListRef,
} from '@legendapp/list/react-native';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useScrollToTop} from '@react-navigation/native';
import {useContext, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {lightTheme} from '../styles/themes';

const LIST_STYLE = {flex: 1};

interface ItemListProps<Item> extends Pick<
  LegendListProps<Item>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'refreshControl'
  | 'onEndReached'
  | 'estimatedItemSize'
  | 'scrollEnabled'
> {
  items: Item[];
  /** Rows render again when its identity changes. */
  renderItem: (item: Item, index: number) => ReactElement;
  horizontalPadding?: number;
}

function getItemId({id}: {id: string}): string {
  return id;
}

/** The app's virtualised list. It fills the rest of its screen. */
export function ItemList<Item extends {id: string}>({
  items,
  renderItem,
  horizontalPadding = lightTheme.spacing.screenPadding,
  ...listProps
}: ItemListProps<Item>): ReactElement {
  const list = useRef<LegendListRef>(null);
  const {bottom} = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  useScrollToTop(
    useRef({scrollToTop: () => void list.current?.scrollToOffset({offset: 0})}),
  );

  return (
    <LegendList
      ref={list}
      data={items}
      keyExtractor={getItemId}
      // The rows carry the padding, because a row's container clips the shadow of its card.
      renderItem={({item, index}) => (
        <View style={{paddingHorizontal: horizontalPadding}}>
          {renderItem(item, index)}
        </View>
      )}
      extraData={renderItem}
      recycleItems={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={LIST_STYLE}
      contentContainerStyle={{
        paddingTop: 6,
        paddingBottom: 6 + (isAboveTabBar ? 0 : bottom),
      }}
      {...listProps}
    />
  );
}
