import type {ReactElement} from 'react';
import {Text, useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {styles} from '../styles/DiscountBadge.styles';
import {lightTheme} from '../styles/themes';

const FONT_SIZES = {small: 14, medium: 17, large: 24};
const MAX_FONT_SCALE = 1.4;
/** Longer text takes the small size. */
const MAX_SHORT_TEXT_LENGTH = 16;

function NotchedEnd({
  height,
  isMirrored = false,
}: {
  height: number;
  isMirrored?: boolean;
}): ReactElement {
  const corner = height / 4;
  const notch = height / 8;
  const width = Math.ceil(corner) + 1;
  const outline = [
    `M${width} 0H${corner}A${corner} ${corner} 0 0 0 0 ${corner}`,
    `V${height / 2 - notch}a${notch} ${notch} 0 0 1 0 ${2 * notch}`,
    `V${height - corner}A${corner} ${corner} 0 0 0 ${corner} ${height}H${width}Z`,
  ].join('');

  return (
    <Svg width={width} height={height} style={{minWidth: width}}>
      <Path
        d={outline}
        fill={lightTheme.colors.accent}
        transform={isMirrored ? `translate(${width} 0) scale(-1 1)` : undefined}
      />
    </Svg>
  );
}

export function DiscountBadge({
  text,
  size = 'medium',
}: {
  text: string;
  size?: keyof typeof FONT_SIZES;
}): ReactElement {
  const {fontScale} = useWindowDimensions();
  const fontSize =
    FONT_SIZES[text.length > MAX_SHORT_TEXT_LENGTH ? 'small' : size] *
    Math.min(fontScale, MAX_FONT_SCALE);
  const height = Math.round(fontSize * 1.9);

  return (
    <View style={styles.badge}>
      <NotchedEnd height={height} />
      <View style={styles.body(height)}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.text(fontSize)}>
          {text}
        </Text>
      </View>
      <NotchedEnd height={height} isMirrored />
    </View>
  );
}
