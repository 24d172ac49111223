import type {CSSProperties} from 'react';

/** Styles that truncate text with an ellipsis after `lineCount` lines. */
export function clampLines(lineCount: number): CSSProperties {
  return {
    display: '-webkit-box',
    overflow: 'hidden',
    overflowWrap: 'anywhere',
    WebkitBoxOrient: 'vertical',
    WebkitLineClamp: lineCount,
  };
}
