import { fireEvent, render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { createFakeFileStore } from '@/test/fakes/createFakeFileStore';

import { createMaps } from './createMaps';
import { NativeMapView } from './NativeMapView';

const mockFiles = new Map();
const mockMap = { animateToRegion: jest.fn(), getCamera: jest.fn() };

jest.mock('@/assets/places/tiles.zip', () => 1);
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ exists: mockFiles.has(uri), bytes: async () => mockFiles.get(uri) })),
}));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMap);
    return createElement('MapView', props);
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', UrlTile: 'UrlTile' };
});

function renderMap(props = {}) {
  return render(
    <NativeMapView
      size={{ width: 256, height: 512 }}
      colorScheme="light"
      tiles={{ files: createFakeFileStore('file:///cache'), directory: 'tiles' }}
      initialCamera={{ lat: 50, lng: 10, zoom: 2 }}
      markers={[]}
      {...props}
    />,
  );
}

test('without a Google Maps key, only iOS has a native map', () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: false };

  expect(createMaps().NativeMapView).toBe(Platform.OS === 'ios' ? NativeMapView : null);
});

test('with a Google Maps key, both platforms have a native map', () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: true };

  expect(createMaps().NativeMapView).toBe(NativeMapView);
});

test('copies the archive again if the system removed its local copy', async () => {
  const asset = {
    localUri: 'file:///cache/tiles.zip',
    downloaded: true,
    async downloadAsync() {
      if (!asset.downloaded) mockFiles.set(asset.localUri, Uint8Array.of(80, 75));
    },
  };
  Asset.fromModule.mockReturnValue(asset);

  expect(await createMaps().readTileArchive()).toEqual(Uint8Array.of(80, 75));
});

test('replaces the base map with the tiles in the cache', async () => {
  await renderMap();

  expect(screen.getByTestId('native-map').props.mapType).toBe(
    Platform.OS === 'android' ? 'none' : 'standard',
  );
  expect(screen.getByTestId('native-map-tiles').props).toMatchObject({
    urlTemplate: 'file:///cache/tiles/{z}-{x}-{y}.png',
    shouldReplaceMapContent: true,
    maximumNativeZ: 5,
  });
});

test('moves to the region of a camera', async () => {
  const ref = createRef();
  await renderMap({ ref });

  ref.current.moveCamera({ lat: 40, lng: 20, zoom: 3 });

  expect(mockMap.animateToRegion.mock.lastCall[0]).toMatchObject({
    latitude: 40,
    longitude: 20,
    longitudeDelta: 45,
  });
});

test.each([45, 45 - 360])(
  'reports the camera of a region whose longitudeDelta is %d',
  async (longitudeDelta) => {
    const onCameraChange = jest.fn();
    mockMap.getCamera.mockResolvedValue({ center: { latitude: 40, longitude: 175 } });
    await renderMap({ onCameraChange });

    await fireEvent(screen.getByTestId('native-map'), 'regionChangeComplete', {
      latitude: 38,
      longitude: 175,
      longitudeDelta,
    });

    expect(onCameraChange).toHaveBeenCalledWith({ lat: 40, lng: 175, zoom: 3 });
  },
);

test('passes a press to its marker', async () => {
  const marker = { key: 'hydra', label: 'Hydra', lat: 37, lng: 23, content: null, onPress: jest.fn() };
  await renderMap({ markers: [marker] });

  await fireEvent.press(screen.getByRole('button', { name: 'Hydra' }));

  expect(marker.onPress).toHaveBeenCalled();
});
