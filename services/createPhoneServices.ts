import { Paths } from 'expo-file-system';

import { deviceAudioPlayer } from './audioPlayer/deviceAudioPlayer';
import { systemClock } from './clock/systemClock';
import { createConnectivity } from './connectivity/createConnectivity';
import { createDeviceAuthentication } from './deviceAuthentication/createDeviceAuthentication';
import { createDeviceCalendar } from './deviceCalendar/createDeviceCalendar';
import { createDeviceLocation } from './deviceLocation/createDeviceLocation';
import { createEntitlements } from './entitlements/createEntitlements';
import { createFileStore } from './files/createFileStore';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceLifecycle } from './lifecycle/deviceLifecycle';
import { deviceLinks } from './links/deviceLinks';
import { getDeviceLocale } from './locale/getDeviceLocale';
import { createMaps } from './maps/createMaps';
import { createNotifications } from './notifications/createNotifications';
import { createPhotoPicker } from './photoPicker/createPhotoPicker';
import { createPhotoStore } from './photos/createPhotoStore';
import { imageCodec } from './photos/imageCodec';
import { createPlaceSearch } from './placeSearch/createPlaceSearch';
import { systemRandomSource } from './random/systemRandomSource';
import { createScreenPrivacy } from './screenPrivacy/createScreenPrivacy';
import { deviceShareSheet } from './shareSheet/deviceShareSheet';
import { createSharedContent } from './sharedContent/createSharedContent';
import { createSyncTransport } from './syncTransport/createSyncTransport';
import { deviceSystemAppearance } from './systemAppearance/deviceSystemAppearance';
import { createTokenStore } from './tokenStore/createTokenStore';
import { createTransferFiles } from './transferFiles/createTransferFiles';
import { createViewCapture } from './viewCapture/createViewCapture';
import { createWidgets } from './widgets/createWidgets';
import { createWorldEvents } from './worldEvents/createWorldEvents';
import type { JournalStorage, Services } from './types';

export function createPhoneServices(storage: JournalStorage): Services {
  return {
    ...storage,
    cache: createFileStore(Paths.cache),
    photos: createPhotoStore(storage.documents, imageCodec),
    random: systemRandomSource,
    locale: getDeviceLocale(),
    clock: systemClock,
    haptics: deviceHaptics,
    systemAppearance: deviceSystemAppearance,
    lifecycle: deviceLifecycle,
    links: deviceLinks,
    shareSheet: deviceShareSheet,
    photoPicker: createPhotoPicker(),
    sharedContent: createSharedContent(),
    notifications: createNotifications(),
    viewCapture: createViewCapture(),
    entitlements: createEntitlements(),
    widgets: createWidgets(),
    deviceCalendar: createDeviceCalendar(),
    worldEvents: createWorldEvents(),
    musicCatalog: null,
    audioPlayer: deviceAudioPlayer,
    placeSearch: createPlaceSearch(),
    deviceLocation: createDeviceLocation(),
    maps: createMaps(),
    tokenStore: createTokenStore(),
    connectivity: createConnectivity(),
    syncTransport: createSyncTransport(),
    transferFiles: createTransferFiles(),
    deviceAuthentication: createDeviceAuthentication(),
    screenPrivacy: createScreenPrivacy(),
  };
}
