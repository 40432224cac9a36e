import type { ReactNode } from 'react';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { MapViewProps } from '@/services/maps/types';
import type { MapTiles } from '@/store/api/placeEndpoints';

import { TileMapView } from './TileMapView';

interface MapCanvasProps extends Omit<MapViewProps, 'tiles' | 'colorScheme' | 'isMotionReduced'> {
  tiles: MapTiles;
  /** A picture of the map, with no gestures. */
  isStatic?: boolean;
}

/** Shows `tiles` in the platform's map where there is one and the map is not static, or else in the tile view. */
export function MapCanvas({ tiles, isStatic = false, ...props }: MapCanvasProps): ReactNode {
  const { maps, cache } = useServices();
  const { colorScheme } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const viewProps = {
    ...props,
    colorScheme,
    isMotionReduced,
    tiles: { files: cache, directory: tiles.directory },
  };
  return maps.NativeMapView && !isStatic ? (
    <maps.NativeMapView key={tiles.revision} {...viewProps} />
  ) : (
    <TileMapView key={tiles.revision} {...viewProps} isStatic={isStatic} />
  );
}
