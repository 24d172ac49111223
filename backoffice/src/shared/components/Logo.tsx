import {Stack, Typography, useTheme} from '@mui/material';
import type {ReactElement} from 'react';

/** The mark and the name, for a blue brand surface. */
export function Logo(): ReactElement {
  const {brand} = useTheme().palette;

  return (
    <Stack
      direction="row"
      sx={{alignItems: 'center', gap: 1, color: 'brand.onPrimary'}}>
      <svg width={48} height={48} viewBox="0 0 128 128" aria-hidden>
        <g
          transform="rotate(-24 64 64)"
          strokeLinecap="round"
          strokeLinejoin="round">
          <path
            d="M27 60L7 46L10 57L3 64L10 71L7 82L27 68ZM101 60L121 46L118 57L125 64L118 71L121 82L101 68Z"
            fill={brand.onPrimary}
            stroke={brand.onPrimary}
            strokeWidth={3}
          />
          <path
            d="M45 39H73A5.5 5.5 0 0 0 84 39A13 13 0 0 1 97 52V76A13 13 0 0 1 84 89A5.5 5.5 0 0 0 73 89H45A14 14 0 0 1 31 75V53A14 14 0 0 1 45 39Z"
            fill={brand.accent}
          />
          <path
            d="M78.5 51V78"
            stroke={brand.logoSymbol}
            strokeWidth={2.6}
            strokeDasharray="2.5 5.3"
          />
          <path d="M62 53L47 75" stroke={brand.logoSymbol} strokeWidth={5} />
          <circle cx={46} cy={56} r={4.8} fill={brand.logoSymbol} />
          <circle cx={63} cy={72} r={4.8} fill={brand.logoSymbol} />
        </g>
      </svg>
      <Typography variant="h2" component="span">
        Zuckerl
      </Typography>
    </Stack>
  );
}
