import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {illustrations, type IllustrationName} from '../res/illustrations';

interface IllustrationProps {
  name: IllustrationName;
  size: number;
  style?: StyleProp<ViewStyle>;
}

export function Illustration({
  name,
  size,
  style,
}: IllustrationProps): ReactElement {
  return (
    <View aria-hidden style={style}>
      <Image
        source={illustrations[name]}
        alt=""
        contentFit="contain"
        style={{width: size, height: size}}
      />
    </View>
  );
}
