import { Image } from 'expo-image';
import { memo, type ReactNode, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { TactilePressable } from '@/components/ui/TactilePressable';
import { MAP_COLORS, MAP_PIN_SIZE, TILE_SIZE_POINTS } from '@/constants/map';
import type { MapMarker, MapViewProps } from '@/services/maps/types';
import type { Tile } from '@/types/places';
import {
  getCoveringTiles,
  getTileFileName,
  getTileLevel,
  getWorldSize,
  getWrappedOffset,
  projectCoordinate,
  type WorldCamera,
} from '@/utils/mapGeometry';

import { RENDER_STEP_POINTS, useTileMapCamera } from './useTileMapCamera';

/** Adjacent tiles overlap by this much, which hides the seam at fractional positions. */
const TILE_OVERLAP_POINTS = 0.75;

interface TileMapViewProps extends MapViewProps {
  /** A static map has no gestures and loads only the tiles in view. */
  isStatic?: boolean;
}

/** Pans and zooms the bundled tiles on the UI thread, with no map SDK. */
export function TileMapView({ ref, isStatic = false, ...props }: TileMapViewProps): ReactNode {
  const { size, colorScheme, tiles, markers } = props;
  const { camera, renderedCamera, gesture, moveCamera } = useTileMapCamera(props);
  useImperativeHandle(ref, () => ({ moveCamera }));

  const level = getTileLevel(renderedCamera.zoom);
  // The level above stays underneath while a new level loads.
  const levels = isStatic || level === 0 ? [level] : [level - 1, level];
  const margin = isStatic ? 0 : 2 * RENDER_STEP_POINTS;
  const renderedSize = { width: size.width + margin, height: size.height + margin };
  const southEdgeStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - camera.get().y) * getWorldSize(camera.get().zoom) - 1 }],
  }));

  const content = (
    <View
      collapsable={false}
      style={[styles.viewport, size, { backgroundColor: MAP_COLORS[colorScheme].sea }]}
    >
      <View aria-hidden style={styles.tiles}>
        <Animated.View
          style={[styles.antarctica, { backgroundColor: MAP_COLORS[colorScheme].land }, southEdgeStyle]}
        />
        {levels
          .flatMap((tileLevel) => getCoveringTiles(renderedCamera, renderedSize, tileLevel))
          .map((tile) => (
            <TileImage
              key={`${tile.level}/${tile.column}/${tile.row}`}
              {...tile}
              uri={tiles.files.getUri(`${tiles.directory}/${getTileFileName(tile)}`)}
              camera={camera}
            />
          ))}
      </View>
      {[...markers]
        .sort(
          (first, second) => Number(first.isSelected) - Number(second.isSelected) || second.lat - first.lat,
        )
        .map((marker) => (
          <TileMarker key={marker.key} marker={marker} camera={camera} />
        ))}
    </View>
  );
  return isStatic ? content : <GestureDetector gesture={gesture}>{content}</GestureDetector>;
}

interface TileImageProps extends Tile {
  uri: string;
  camera: SharedValue<WorldCamera>;
}

const TileImage = memo(function TileImage({ level, column, row, uri, camera }: TileImageProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get();
    const worldSize = getWorldSize(zoom);
    const tileSize = worldSize / 2 ** level;
    return {
      transform: [
        { translateX: (column + 0.5) * tileSize - x * worldSize },
        { translateY: (row + 0.5) * tileSize - y * worldSize },
        { scale: (tileSize + TILE_OVERLAP_POINTS) / TILE_SIZE_POINTS },
      ],
    };
  });
  return (
    <Animated.View style={[styles.tile, positionStyle]}>
      <Image
        source={{ uri }}
        accessibilityLabel=""
        cachePolicy="memory"
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
});

function TileMarker({ marker, camera }: { marker: MapMarker; camera: SharedValue<WorldCamera> }): ReactNode {
  const { x: markerX, y: markerY } = projectCoordinate(marker);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get();
    const worldSize = getWorldSize(zoom);
    return {
      transform: [
        { translateX: getWrappedOffset(x, markerX) * worldSize },
        { translateY: (markerY - y) * worldSize },
      ],
    };
  });
  return (
    <Animated.View style={[styles.marker, positionStyle]}>
      <TactilePressable aria-label={marker.label} onPress={marker.onPress} style={MAP_PIN_SIZE}>
        {marker.content}
      </TactilePressable>
    </Animated.View>
  );
}

/** Tiles and markers are laid out at the view's centre and then translated. */
const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  tiles: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  tile: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: TILE_SIZE_POINTS,
    height: TILE_SIZE_POINTS,
    marginTop: -TILE_SIZE_POINTS / 2,
    marginLeft: -TILE_SIZE_POINTS / 2,
  },
  antarctica: { position: 'absolute', top: '50%', left: 0, right: 0, height: '100%' },
  marker: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    ...MAP_PIN_SIZE,
    marginTop: -MAP_PIN_SIZE.height,
    marginLeft: -MAP_PIN_SIZE.width / 2,
  },
});
