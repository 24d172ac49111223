import type {CodeCounts} from '@zuckerl/contracts';

export function sumCodeCounts(counts: CodeCounts[]): CodeCounts {
  return {
    issuedCount: counts.reduce((sum, {issuedCount}) => sum + issuedCount, 0),
    scannedCount: counts.reduce((sum, {scannedCount}) => sum + scannedCount, 0),
  };
}

/** A whole percentage; 0 without issued codes. */
export function getScanRate({issuedCount, scannedCount}: CodeCounts): number {
  return issuedCount === 0 ? 0 : Math.round((100 * scannedCount) / issuedCount);
}
