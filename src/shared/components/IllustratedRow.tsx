import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useIsNarrowLayout} from '../hooks/useIsNarrowLayout';
import type {IllustrationName} from '../res/illustrations';
import {styles} from '../styles/IllustratedRow.styles';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IllustrationTile} from './IllustrationTile';

export interface IllustratedRowProps {
  illustration: IllustrationName;
  title: string;
  caption: string;
  hasChevron?: boolean;
}

/** The head of a card whose content has no image. */
export function IllustratedRow({
  illustration,
  title,
  caption,
  hasChevron = true,
}: IllustratedRowProps): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();

  return (
    <View style={styles.row}>
      <IllustrationTile name={illustration} />
      <View style={styles.text}>
        <AppText variant="cardTitle" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
          {caption}
        </AppText>
      </View>
      {hasChevron && !isNarrowLayout && (
        <Icon name="chevron-right" color="textSecondary" />
      )}
    </View>
  );
}
