import { createPhotoStore } from '@/services/photos/createPhotoStore';

import { createFakeAudioPlayer } from './createFakeAudioPlayer';
import { createFakeClock } from './createFakeClock';
import { createFakeConnectivity } from './createFakeConnectivity';
import { createFakeDeviceAuthentication } from './createFakeDeviceAuthentication';
import { createFakeDeviceCalendar } from './createFakeDeviceCalendar';
import { createFakeDeviceLocation } from './createFakeDeviceLocation';
import { createFakeEntitlements } from './createFakeEntitlements';
import { createFakeFileStore } from './createFakeFileStore';
import { createFakeImageCodec } from './createFakeImageCodec';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeLifecycle } from './createFakeLifecycle';
import { createFakeLinks } from './createFakeLinks';
import { createFakeMaps } from './createFakeMaps';
import { createFakeMusicCatalog } from './createFakeMusicCatalog';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePhotoPicker } from './createFakePhotoPicker';
import { createFakePlaceSearch } from './createFakePlaceSearch';
import { createFakeRandomSource } from './createFakeRandomSource';
import { createFakeScreenPrivacy } from './createFakeScreenPrivacy';
import { createFakeSharedContent } from './createFakeSharedContent';
import { createFakeSyncTransport } from './createFakeSyncTransport';
import { createFakeTokenStore } from './createFakeTokenStore';
import { createFakeTransferFiles } from './createFakeTransferFiles';
import { createFakeViewCapture } from './createFakeViewCapture';
import { createFakeWidgets } from './createFakeWidgets';
import { createFakeWorldEvents } from './createFakeWorldEvents';
import { createTestDatabase } from './createTestDatabase';

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

export async function createTestServices({ today = '2027-06-14', isPremium = false } = {}) {
  const documents = createFakeFileStore();
  return {
    database: await createTestDatabase(),
    documents,
    keyValueStore: createFakeKeyValueStore(),
    cache: createFakeFileStore(),
    photos: createPhotoStore(documents, createFakeImageCodec()),
    random: createFakeRandomSource(),
    locale: { language: 'en', regionCode: 'US' },
    clock: createFakeClock(`${today}T12:00:00Z`),
    haptics: { play: jest.fn() },
    systemAppearance: { setAppearance: jest.fn() },
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    shareSheet: { shareFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    photoPicker: createFakePhotoPicker(),
    sharedContent: createFakeSharedContent(),
    notifications: createFakeNotifications(),
    viewCapture: createFakeViewCapture(),
    entitlements: createFakeEntitlements({ isPremium }),
    widgets: createFakeWidgets(),
    deviceCalendar: createFakeDeviceCalendar(),
    worldEvents: createFakeWorldEvents(),
    musicCatalog: createFakeMusicCatalog(),
    audioPlayer: createFakeAudioPlayer(),
    placeSearch: createFakePlaceSearch(),
    deviceLocation: createFakeDeviceLocation(),
    maps: createFakeMaps(),
    tokenStore: createFakeTokenStore(),
    connectivity: createFakeConnectivity(),
    syncTransport: createFakeSyncTransport(),
    transferFiles: createFakeTransferFiles(),
    deviceAuthentication: createFakeDeviceAuthentication(),
    screenPrivacy: createFakeScreenPrivacy(),
  };
}
