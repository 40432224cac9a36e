import Supercluster from 'supercluster';

import { MAX_ZOOM, TILE_SIZE_POINTS } from '@/constants/map';
import type { Camera, Coordinate, Size, VisitedPlace } from '@/types/places';

import { getVisibleBounds } from './mapGeometry';

/** Pins that are nearer than this on screen merge, which keeps their touch targets apart. */
const CLUSTER_RADIUS_POINTS = 40;
/** Pins this far outside the view are included, so that they slide in during a drag. */
const VIEW_MARGIN_POINTS = 120;

/** One pin: a single place, or several that would overlap. It stands on the first, since a centroid can be at sea. */
export interface PlaceCluster extends Coordinate {
  id: string;
  /** The place with the most memories is first. */
  places: VisitedPlace[];
  memoryCount: number;
}

export interface PlaceClusterIndex {
  getClusters(camera: Camera, size: Size): PlaceCluster[];
  /** Returns the zoom at which `cluster` splits, or null if it stays one pin at every zoom. */
  getExpansionZoom(cluster: PlaceCluster): number | null;
}

function buildIndex(places: VisitedPlace[]): Supercluster<VisitedPlace> {
  const options = { radius: CLUSTER_RADIUS_POINTS, extent: TILE_SIZE_POINTS, maxZoom: MAX_ZOOM };
  return new Supercluster<VisitedPlace>(options).load(
    places.map((place) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [place.lng, place.lat] },
      properties: place,
    })),
  );
}

export function createPlaceClusterIndex(places: VisitedPlace[]): PlaceClusterIndex {
  const index = buildIndex(places);

  function getPlaces(properties: VisitedPlace | { cluster_id: number }): VisitedPlace[] {
    if (!('cluster_id' in properties)) return [properties];
    const leaves = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties);
    return leaves.sort((first, second) => second.memoryCount - first.memoryCount);
  }

  return {
    getClusters(camera, { width, height }) {
      const margin = 2 * VIEW_MARGIN_POINTS;
      const { west, south, east, north } = getVisibleBounds(camera, {
        width: width + margin,
        height: height + margin,
      });
      return index.getClusters([west, south, east, north], camera.zoom).map(({ properties }) => {
        const clusterPlaces = getPlaces(properties);
        return {
          id: 'cluster_id' in properties ? String(properties.cluster_id) : properties.id,
          lng: clusterPlaces[0]!.lng,
          lat: clusterPlaces[0]!.lat,
          places: clusterPlaces,
          memoryCount: clusterPlaces.reduce((sum, place) => sum + place.memoryCount, 0),
        };
      });
    },
    getExpansionZoom(cluster) {
      if (cluster.places.length === 1) return null;
      const zoom = index.getClusterExpansionZoom(Number(cluster.id));
      return zoom > MAX_ZOOM ? null : zoom;
    },
  };
}
