import type { ComponentType, ReactNode, Ref } from 'react';

import type { ColorScheme } from '@/constants/colors';
import type { Camera, Coordinate, Size } from '@/types/places';

import type { FileStore } from '../files/types';

export interface MapMarker extends Coordinate {
  /** Must change when the appearance of `content` changes: Android draws a marker into a bitmap. */
  key: string;
  /** The accessible name. */
  label: string;
  /** Fills `MAP_PIN_SIZE`. Its bottom centre is on the coordinate. */
  content: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export interface MapViewHandle {
  /** Animates to `camera`, then calls `onCameraChange`. */
  moveCamera(camera: Camera): void;
}

/** Implemented by the platform's map and by the plain tile view. */
export interface MapViewProps {
  size: Size;
  colorScheme: ColorScheme;
  isMotionReduced: boolean;
  tiles: { files: FileStore; directory: string };
  initialCamera: Camera;
  markers: MapMarker[];
  /** Called at least once when a movement ends. */
  onCameraChange?: (camera: Camera) => void;
  ref?: Ref<MapViewHandle>;
}

export interface Maps {
  /** Returns the bytes of the bundled ZIP archive of tiles. */
  readTileArchive(): Promise<Uint8Array>;
  /** Null where react-native-maps cannot run. */
  NativeMapView: ComponentType<MapViewProps> | null;
}
