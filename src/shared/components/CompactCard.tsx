import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {styles} from '../styles/CompactCard.styles';
import {AppText} from './AppText';
import {Card} from './Card';
import {RemoteImage, type RemoteImageProps} from './RemoteImage';

const LARGE_FONT_SCALE = 1.5;

interface CompactCardProps {
  image: Omit<RemoteImageProps, 'style'>;
  /** Tags, a badge or a short line above the title. */
  overline?: ReactNode;
  title: string;
  titleLineCount?: number;
  caption?: string;
  /** Stands below the title and the caption. */
  children?: ReactNode;
  /** Without it, a screen reader reads the card's texts in order. */
  accessibilityLabel?: string;
  onPress: () => void;
}

export function CompactCard({
  image,
  overline,
  title,
  titleLineCount = 2,
  caption,
  children,
  accessibilityLabel,
  onPress,
}: CompactCardProps): ReactElement {
  const captionLineCount =
    useWindowDimensions().fontScale < LARGE_FONT_SCALE ? 1 : 2;

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={accessibilityLabel}
      style={styles.card}>
      <RemoteImage {...image} style={styles.thumbnail} />
      <View style={styles.text}>
        {overline}
        <AppText variant="cardTitle" numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={captionLineCount}>
            {caption}
          </AppText>
        )}
        {children}
      </View>
    </Card>
  );
}
