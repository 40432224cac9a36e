import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { MapCanvas } from '@/components/shared/map/MapCanvas';
import { MapPin } from '@/components/shared/map/MapPin';
import { MapTilesStatus } from '@/components/shared/map/MapTilesStatus';
import { MapZoomButtons } from '@/components/shared/map/MapZoomButtons';
import { useMapTiles } from '@/components/shared/map/useMapTiles';
import { Grain } from '@/components/ui/Materials';
import { Text } from '@/components/ui/Text';
import { MAP_PIN_SIZE, MAX_TILE_LEVEL } from '@/constants/map';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { createThemedStyles } from '@/hooks/useTheme';
import type { MapViewHandle } from '@/services/maps/types';
import type { Camera, Coordinate } from '@/types/places';
import { getScreenDistance } from '@/utils/mapGeometry';

/** A native map reports its centre only to the nearest pixel, which must not displace an exact position. */
const MIN_MOVE_POINTS = 2;
/** Below this height, as when the keyboard is open on a small phone, the controls would cover the pin. */
const MIN_CONTROLS_HEIGHT = 200;

interface PinMapProps {
  start: Coordinate;
  /** Where the map opens, if not on `start`. */
  movedPin: Coordinate | null;
  /** Describes where the pin is. */
  caption: string;
  /** Receives null while the pin is on `start`. */
  onPinChange: (coordinate: Coordinate | null) => void;
}

/** A map that moves under a pin fixed at its centre. */
export function PinMap({ start, movedPin, caption, onPinChange }: PinMapProps): ReactNode {
  const { t } = useTranslation('places');
  const styles = useStyles();
  const mapRef = useRef<MapViewHandle>(null);
  const tilesState = useMapTiles();
  const [size, measureLayout] = useLayoutSize();
  const { lat, lng } = movedPin ?? start;
  const [camera, setCamera] = useState<Camera>({ lat, lng, zoom: MAX_TILE_LEVEL });
  useChangeAnnouncement(caption);

  function handleCameraChange(nextCamera: Camera): void {
    setCamera(nextCamera);
    const hasMoved = getScreenDistance(start, nextCamera, nextCamera.zoom) >= MIN_MOVE_POINTS;
    onPinChange(hasMoved ? { lat: nextCamera.lat, lng: nextCamera.lng } : null);
  }

  return (
    <View testID="pin-map" onLayout={measureLayout} onTouchStart={Keyboard.dismiss} style={styles.frame}>
      {tilesState.tiles && size ? (
        <>
          <MapCanvas
            ref={mapRef}
            tiles={tilesState.tiles}
            size={size}
            initialCamera={camera}
            markers={[]}
            onCameraChange={handleCameraChange}
          />
          <Grain />
          <View style={styles.pin}>
            <MapPin isSelected />
          </View>
          {size.height >= MIN_CONTROLS_HEIGHT && (
            <>
              <View style={styles.caption}>
                <Text variant="label" align="center" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                  {caption}
                </Text>
                <Text variant="caption" tone="secondary" align="center" maxFontSizeMultiplier={1.3}>
                  {t('form.mapHint')}
                </Text>
              </View>
              <View style={styles.zoomButtons}>
                <MapZoomButtons camera={camera} onMove={(target) => mapRef.current?.moveCamera(target)} />
              </View>
            </>
          )}
        </>
      ) : (
        <MapTilesStatus {...tilesState} isCompact />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radii.group, backgroundColor: colors.surfaceInset },
  pin: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    marginTop: -MAP_PIN_SIZE.height,
    marginLeft: -MAP_PIN_SIZE.width / 2,
    pointerEvents: 'none',
  },
  caption: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    maxWidth: '92%',
    paddingVertical: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
    pointerEvents: 'none',
  },
  zoomButtons: { position: 'absolute', right: spacing.md, bottom: spacing.md, gap: spacing.sm },
}));
