import {
  truncateConditions,
  type Bounds,
  type Branch,
  type Coordinates,
  type OfferSummary,
} from '@zuckerl/contracts';
import {getCachedValue} from '../core/getCachedValue';
import {omitStorageFields} from '../content/contentStore';
import {convertToUnitVector, type BranchTable} from './branchTable';
import type {StoredOffer} from './offerCatalog';
import type {OfferMatches} from './offerMatches';
import {getOfferExpiry} from './offerValidity';

interface BranchSelection {
  bounds: Bounds | null | undefined;
  /** Without it, the first branch is selected instead of the nearest. */
  origin: Coordinates | undefined;
}

const baseSummaries = new WeakMap<StoredOffer, OfferSummary>();

/** A summary with defaults for the fields that depend on the request. */
function createBaseSummary(offer: StoredOffer): OfferSummary {
  const {branches, ...fields} = omitStorageFields(offer);
  return {
    ...fields,
    conditions: truncateConditions(offer.conditions),
    branchCount: branches.length,
    expiresAt: getOfferExpiry(offer),
    nearestBranch: null,
    isEarlyAccess: false,
  };
}

function selectBranch(
  branchTable: BranchTable,
  offerIndex: number,
  {bounds, origin}: BranchSelection,
): Branch | null {
  const branchIndex = origin
    ? branchTable.findNearestBranch(
        offerIndex,
        convertToUnitVector(origin),
        bounds,
      ).branchIndex
    : branchTable.findFirstBranchIndex(offerIndex, bounds);
  return branchIndex === undefined ? null : branchTable.getBranch(branchIndex);
}

export function createOfferSummary(
  {table, earlyAccessIndexes}: OfferMatches,
  offerIndex: number,
  branchSelection: BranchSelection,
): OfferSummary {
  return {
    ...getCachedValue(
      baseSummaries,
      table.getOffer(offerIndex),
      createBaseSummary,
    ),
    nearestBranch: selectBranch(table.branchTable, offerIndex, branchSelection),
    isEarlyAccess: earlyAccessIndexes.has(offerIndex),
  };
}
