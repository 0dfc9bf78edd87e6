import Supercluster from 'supercluster';

import type { Coordinates } from '@/server/src/shared/distance';
import { TILE_SIZE } from '@/utils/location/map-projection';

const CLUSTER_RADIUS = 52;
// Above the highest zoom of either map provider, so that items at one point never split.
const MAX_CLUSTER_ZOOM = 22;
const WORLD_BOUNDS: [number, number, number, number] = [-180, -90, 180, 90];

export type Cluster<Item> = Coordinates & {
  /** In the order of the input. */
  items: [Item, ...Item[]];
  /** The zoom at which the cluster splits. It is undefined for a single item. */
  expansionZoom?: number;
};

type ClusterIndex<Item> = Supercluster<{ item: Item; index: number }, object>;

export function createClusterIndex<Item extends Coordinates>(items: Item[]): ClusterIndex<Item> {
  const clusterIndex: ClusterIndex<Item> = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return clusterIndex.load(
    items.map((item, index) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
      properties: { item, index },
    })),
  );
}

export function listClusters<Item>(
  clusterIndex: ClusterIndex<Item>,
  zoom: number,
): Cluster<Item>[] {
  return clusterIndex
    .getClusters(WORLD_BOUNDS, Math.round(zoom))
    .map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      if ('item' in properties) return { lat, lng, items: [properties.item] };

      const items = clusterIndex
        .getLeaves(properties.cluster_id, Infinity)
        .sort((first, second) => first.properties.index - second.properties.index)
        .map((leaf) => leaf.properties.item) as Cluster<Item>['items'];
      const expansionZoom = clusterIndex.getClusterExpansionZoom(properties.cluster_id);
      return { lat, lng, items, expansionZoom };
    });
}
