import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Marker, type Region, UrlTile } from 'react-native-maps';

import { MAP_PIN_SIZE, MAX_TILE_LEVEL, MAX_ZOOM, TILE_SIZE_PIXELS, TILE_SIZE_POINTS } from '@/constants/map';
import { motion } from '@/constants/theme';
import type { Camera, Size } from '@/types/places';
import { getVisibleBounds } from '@/utils/mapGeometry';

import type { MapMarker, MapViewProps } from './types';

/** Long enough for a marker's font and vector content to draw into Android's bitmap. */
const MARKER_TRACKING_DURATION_MS = 500;
/** MapKit reports a zoom slightly below the requested one, which would round down to the previous cluster level. */
const ZOOM_PRECISION = 20;
/** Both platforms fit a whole region, so a thin one keeps its centre and lets its width decide the zoom. */
const LATITUDE_SPAN_DEGREES = 0.01;

function toRegion(camera: Camera, size: Size): Region {
  const { west, east } = getVisibleBounds(camera, size);
  return {
    latitude: camera.lat,
    longitude: camera.lng,
    latitudeDelta: LATITUDE_SPAN_DEGREES,
    longitudeDelta: Math.min(east - west, 359),
  };
}

function getZoom(region: Region, size: Size): number {
  // Android reports a negative delta for a region that crosses the antimeridian.
  const spanDegrees = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  const zoom = Math.log2((360 * size.width) / (spanDegrees * TILE_SIZE_POINTS));
  return Math.min(Math.round(zoom * ZOOM_PRECISION) / ZOOM_PRECISION, MAX_ZOOM);
}

/** The platform's map, with the bundled tiles in place of its base map. */
export function NativeMapView({
  size,
  colorScheme,
  isMotionReduced,
  tiles,
  initialCamera,
  markers,
  onCameraChange,
  ref,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  // A URI escapes braces, so the template is derived from the URI of the first tile.
  const urlTemplate = tiles.files
    .getUri(`${tiles.directory}/0-0-0.png`)
    .replace(/0-0-0\.png$/, '{z}-{x}-{y}.png');

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) =>
      mapRef.current?.animateToRegion(toRegion(camera, size), isMotionReduced ? 0 : motion.pageDurationMs),
  }));

  async function reportCamera(region: Region): Promise<void> {
    // On Android a region's centre is the mean of its edge latitudes, which in Mercator is not the view's centre.
    const center = (await mapRef.current?.getCamera())?.center;
    if (center)
      onCameraChange?.({ lat: center.latitude, lng: center.longitude, zoom: getZoom(region, size) });
  }

  return (
    <MapView
      ref={mapRef}
      testID="native-map"
      style={size}
      initialRegion={toRegion(initialCamera, size)}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle={colorScheme}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onRegionChangeComplete={(region) => void reportCamera(region)}
    >
      <UrlTile
        key={urlTemplate}
        testID="native-map-tiles"
        urlTemplate={urlTemplate}
        tileSize={TILE_SIZE_PIXELS}
        maximumNativeZ={MAX_TILE_LEVEL}
        shouldReplaceMapContent
      />
      {markers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}

function NativeMarker({ marker }: { marker: MapMarker }): ReactNode {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={{ x: 0.5, y: 1 }}
      centerOffset={{ x: 0, y: -MAP_PIN_SIZE.height / 2 }}
      zIndex={marker.isSelected ? 1 : 0}
      tracksViewChanges={isTracking}
      accessibilityLabel={marker.label}
      onPress={marker.onPress}
    >
      <View accessible role="button" aria-label={marker.label} collapsable={false} style={MAP_PIN_SIZE}>
        {marker.content}
      </View>
    </Marker>
  );
}
