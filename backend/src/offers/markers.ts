import {
  MAX_MARKER_COUNT,
  type Bounds,
  type OfferMarker,
} from '@zuckerl/contracts';
import Supercluster from 'supercluster';
import {
  getCentroid,
  groupBranchesByCell,
  mergeGroup,
  type BranchGroup,
} from './branchGroups';
import type {OfferTable} from './offerTable';

// Lengths in screen points. At zoom level z the world is TILE_SIZE × 2^z points wide.
const TILE_SIZE = 256;
const VIEWPORT_SIZE = 700;
const CLUSTER_RADIUS = 60;
const CELL_SIZE = 32;

const MAX_ZOOM = 20;
/** In Austria, Web Mercator draws a degree of latitude this many times as long as one of longitude. */
const LATITUDE_SCALE = 1.5;
const WORLD_BOX: [number, number, number, number] = [-180, -90, 180, 90];

/** The zoom level at which `bounds` fills a phone's screen. */
function getZoom({north, south, east, west}: Bounds): number {
  const spanDegrees = Math.max(east - west, (north - south) * LATITUDE_SCALE);
  const zoom = Math.round(
    Math.log2((360 / spanDegrees) * (VIEWPORT_SIZE / TILE_SIZE)),
  );
  return Math.min(zoom, MAX_ZOOM);
}

/** Merges the groups that would overlap at `maxZoom`, or at a lower zoom if too many remain. */
function clusterGroups(groups: BranchGroup[], maxZoom: number): BranchGroup[] {
  const clusterIndex = new Supercluster<BranchGroup, BranchGroup>({
    maxZoom,
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    reduce: mergeGroup,
  }).load(
    groups.map(group => {
      const {lat, lng} = getCentroid(group);
      return {
        type: 'Feature',
        geometry: {type: 'Point', coordinates: [lng, lat]},
        properties: group,
      };
    }),
  );
  let clusters = clusterIndex.getClusters(WORLD_BOX, maxZoom);
  for (
    let zoom = maxZoom - 1;
    zoom >= 0 && clusters.length > MAX_MARKER_COUNT;
    zoom--
  ) {
    clusters = clusterIndex.getClusters(WORLD_BOX, zoom);
  }
  return clusters.map(cluster => cluster.properties);
}

function createMarker(table: OfferTable, group: BranchGroup): OfferMarker {
  const {branchCount, north, south, east, west} = group;
  const firstOffer = table.getOffer(group.firstOfferIndex);
  const firstBranch = table.branchTable.getBranch(group.firstBranchIndex);
  const position = {
    // The id depends on the marker's branches, not on the request.
    id: `${firstOffer.id}:${firstBranch.id}:${branchCount}`,
    ...getCentroid(group),
    branchCount,
  };
  if (branchCount > 1) {
    return {...position, bounds: {north, south, east, west}};
  }
  const {id, partnerName, title, discountText, category, imageUrl} = firstOffer;
  return {
    ...position,
    offerId: id,
    partnerName,
    title,
    discountText,
    category,
    imageUrl,
  };
}

/** Each of the offers' branches inside `bounds` is counted in exactly one marker. */
export function createMarkers(
  table: OfferTable,
  offerIndexes: number[],
  bounds: Bounds,
): OfferMarker[] {
  const zoom = getZoom(bounds);
  // The grid limits Supercluster's input to a few hundred points for any number of branches.
  const cellDegrees = (360 * CELL_SIZE) / (TILE_SIZE * 2 ** zoom);
  const groups = groupBranchesByCell(
    table.branchTable,
    offerIndexes,
    bounds,
    cellDegrees,
  );
  return clusterGroups(groups, zoom).map(group => createMarker(table, group));
}
