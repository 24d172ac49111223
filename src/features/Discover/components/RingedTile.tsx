import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {PressableSurface} from '@/shared/components/PressableSurface';
import {RingedIllustration} from '@/shared/components/RingedIllustration';
import type {IllustrationName} from '@/shared/res/illustrations';
import {styles} from '../styles/RingedTile.styles';

interface RingedTileProps {
  palette: 'polls' | 'trends';
  illustration: IllustrationName;
  title: string;
  caption: string;
  onPress: () => void;
}

export function RingedTile({
  palette,
  illustration,
  title,
  caption,
  onPress,
}: RingedTileProps): ReactElement {
  const {fontScale} = useWindowDimensions();

  return (
    <PressableSurface
      onPress={onPress}
      containerStyle={styles.slot(fontScale)}
      style={styles.tile(palette)}>
      <View style={styles.illustration}>
        <RingedIllustration name={illustration} palette={palette} size={78} />
      </View>
      <AppText variant="heading" color="onPrimary">
        {title}
      </AppText>
      <AppText variant="caption" color="onPrimary">
        {caption}
      </AppText>
    </PressableSurface>
  );
}
