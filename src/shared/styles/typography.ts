interface TypeStyle {
  fontSize: number;
  lineHeight: number;
  fontFamily?: string;
  fontWeight?: '400' | '500' | '600';
  letterSpacing?: number;
  paddingTop?: number;
  includeFontPadding?: boolean;
}

/** Kufam's metrics set text 0.11 em too high, and its Windows metrics total 2.3 em. */
export function createKufamStyle(
  weight: 'Bold' | 'SemiBold',
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TypeStyle {
  return {
    fontFamily: `Kufam-${weight}`,
    fontSize,
    lineHeight,
    letterSpacing,
    paddingTop: Math.round(fontSize * 0.22),
    includeFontPadding: false,
  };
}

export const typography = {
  display: createKufamStyle('Bold', 32, 38, -0.8),
  title: createKufamStyle('Bold', 24, 30, -0.5),
  heading: createKufamStyle('Bold', 20, 26, -0.3),
  cardTitle: createKufamStyle('SemiBold', 17, 22, -0.2),
  code: {fontSize: 30, lineHeight: 40, fontWeight: '600', letterSpacing: 3},
  button: {fontSize: 16, lineHeight: 20, fontWeight: '600'},
  body: {fontSize: 15, lineHeight: 22, fontWeight: '400'},
  bodyMedium: {fontSize: 15, lineHeight: 22, fontWeight: '500'},
  bodyStrong: {fontSize: 15, lineHeight: 22, fontWeight: '600'},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  small: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typography;
