import { deviceAudioPlayer } from '@/services/audioPlayer/deviceAudioPlayer';
import { systemClock } from '@/services/clock/systemClock';
import { openDatabase } from '@/services/database/openDatabase';
import { createKeyValueStore } from '@/services/keyValueStore/createKeyValueStore';
import { deviceLifecycle } from '@/services/lifecycle/deviceLifecycle';
import { getDeviceLocale } from '@/services/locale/getDeviceLocale';
import { createPhotoStore } from '@/services/photos/createPhotoStore';
import { createPlaceSearch } from '@/services/placeSearch/createPlaceSearch';
import { systemRandomSource } from '@/services/random/systemRandomSource';

import type { PlatformServices } from '../loadDevelopmentServices';
import { createConnectivityStandIn } from '../standIns/createConnectivityStandIn';
import { createDeviceAuthenticationStandIn } from '../standIns/createDeviceAuthenticationStandIn';
import { createDeviceCalendarStandIn } from '../standIns/createDeviceCalendarStandIn';
import { createDeviceLocationStandIn } from '../standIns/createDeviceLocationStandIn';
import { createMapsStandIn } from '../standIns/createMapsStandIn';
import { createNotificationsStandIn } from '../standIns/createNotificationsStandIn';
import { createPhotoPickerStandIn } from '../standIns/createPhotoPickerStandIn';
import { createScreenPrivacyStandIn } from '../standIns/createScreenPrivacyStandIn';
import { createSharedContentStandIn } from '../standIns/createSharedContentStandIn';
import { createTokenStoreStandIn } from '../standIns/createTokenStoreStandIn';
import { createTransferFilesStandIn } from '../standIns/createTransferFilesStandIn';
import { createViewCaptureStandIn } from '../standIns/createViewCaptureStandIn';
import { createWidgetsStandIn } from '../standIns/createWidgetsStandIn';
import { browserImageCodec } from './browserImageCodec';
import { browserLinks } from './browserLinks';
import { browserShareSheet } from './browserShareSheet';
import { openBrowserFileStore } from './openBrowserFileStore';

export async function createBrowserServices(journalName: string): Promise<PlatformServices> {
  const documents = await openBrowserFileStore(journalName);
  return {
    database: await openDatabase(`${journalName}.db`),
    documents,
    keyValueStore: createKeyValueStore(journalName),
    cache: await openBrowserFileStore('cache'),
    photos: createPhotoStore(documents, browserImageCodec),
    random: systemRandomSource,
    locale: getDeviceLocale(),
    clock: systemClock,
    haptics: { play: () => undefined },
    systemAppearance: { setAppearance: () => undefined },
    lifecycle: deviceLifecycle,
    links: browserLinks,
    shareSheet: browserShareSheet,
    placeSearch: createPlaceSearch(),
    sharedContent: createSharedContentStandIn(),
    photoPicker: createPhotoPickerStandIn(),
    notifications: createNotificationsStandIn(),
    viewCapture: createViewCaptureStandIn(),
    widgets: createWidgetsStandIn(),
    deviceCalendar: createDeviceCalendarStandIn(),
    audioPlayer: deviceAudioPlayer,
    deviceLocation: createDeviceLocationStandIn(),
    maps: createMapsStandIn(),
    tokenStore: createTokenStoreStandIn(),
    connectivity: createConnectivityStandIn(),
    transferFiles: createTransferFilesStandIn(),
    deviceAuthentication: createDeviceAuthenticationStandIn(),
    screenPrivacy: createScreenPrivacyStandIn(),
  };
}
