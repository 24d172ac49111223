import type {ReactElement} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useUnistyles} from 'react-native-unistyles';
import type {ColorName} from '../styles/themes';

const VARIANT_COLORS = {
  default: {wrapper: 'secondary', body: 'primary', symbol: 'onPrimary'},
  onBrand: {wrapper: 'onPrimary', body: 'accent', symbol: 'logoSymbol'},
  muted: {
    wrapper: 'borderControl',
    body: 'borderControl',
    symbol: 'surfaceMuted',
  },
} satisfies Record<string, Record<string, ColorName>>;

export function Logo({
  size,
  variant = 'default',
}: {
  size: number;
  variant?: keyof typeof VARIANT_COLORS;
}): ReactElement {
  const {colors} = useUnistyles().theme;
  const {wrapper, body, symbol} = VARIANT_COLORS[variant];

  return (
    <Svg width={size} height={size} viewBox="0 0 128 128" aria-hidden>
      <G transform="rotate(-24 64 64)">
        <Path
          d="M27 60L7 46L10 57L3 64L10 71L7 82L27 68ZM101 60L121 46L118 57L125 64L118 71L121 82L101 68Z"
          fill={colors[wrapper]}
          stroke={colors[wrapper]}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path
          d="M45 39H73A5.5 5.5 0 0 0 84 39A13 13 0 0 1 97 52V76A13 13 0 0 1 84 89A5.5 5.5 0 0 0 73 89H45A14 14 0 0 1 31 75V53A14 14 0 0 1 45 39Z"
          fill={colors[body]}
        />
        <Path
          d="M78.5 51V78"
          stroke={colors[symbol]}
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeDasharray="2.5 5.3"
        />
        <Path
          d="M62 53L47 75"
          stroke={colors[symbol]}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Circle cx={46} cy={56} r={4.8} fill={colors[symbol]} />
        <Circle cx={63} cy={72} r={4.8} fill={colors[symbol]} />
      </G>
    </Svg>
  );
}
