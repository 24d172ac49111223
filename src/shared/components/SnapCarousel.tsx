import type {ReactElement} from 'react';
import {FlatList, View} from 'react-native';
import {styles} from '../styles/SnapCarousel.styles';
import {lightTheme} from '../styles/themes';

interface SnapCarouselProps<Item> {
  items: Item[];
  cardWidth: number;
  renderCard: (item: Item) => ReactElement;
  onEndReached?: () => void;
}

/** A row of cards that scrolls from edge to edge of the screen and stops at each card. */
export function SnapCarousel<Item extends {id: string}>({
  items,
  cardWidth,
  renderCard,
  onEndReached,
}: SnapCarouselProps<Item>): ReactElement {
  return (
    <FlatList
      horizontal
      data={items}
      renderItem={({item}) => (
        <View style={styles.slot(cardWidth)}>{renderCard(item)}</View>
      )}
      snapToInterval={cardWidth + lightTheme.spacing.cardGap}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    />
  );
}
