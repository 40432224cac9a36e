import type { AudioPlayer } from './audioPlayer/types';
import type { Clock } from './clock/types';
import type { Connectivity } from './connectivity/types';
import type { Database } from './database/types';
import type { DeviceAuthentication } from './deviceAuthentication/types';
import type { DeviceCalendar } from './deviceCalendar/types';
import type { DeviceLocation } from './deviceLocation/types';
import type { Entitlements } from './entitlements/types';
import type { FileStore } from './files/types';
import type { Haptics } from './haptics/types';
import type { KeyValueStore } from './keyValueStore/types';
import type { Lifecycle } from './lifecycle/types';
import type { Links } from './links/types';
import type { DeviceLocale } from './locale/types';
import type { Maps } from './maps/types';
import type { MusicCatalog } from './musicCatalog/types';
import type { Notifications } from './notifications/types';
import type { PhotoPicker } from './photoPicker/types';
import type { PhotoStore } from './photos/types';
import type { PlaceSearch } from './placeSearch/types';
import type { RandomSource } from './random/types';
import type { ScreenPrivacy } from './screenPrivacy/types';
import type { ShareSheet } from './shareSheet/types';
import type { SharedContent } from './sharedContent/types';
import type { SyncTransport } from './syncTransport/types';
import type { SystemAppearance } from './systemAppearance/types';
import type { TokenStore } from './tokenStore/types';
import type { TransferFiles } from './transferFiles/types';
import type { ViewCapture } from './viewCapture/types';
import type { Widgets } from './widgets/types';
import type { WorldEvents } from './worldEvents/types';

/** Everything that holds one journal's data. */
export interface JournalStorage {
  database: Database;
  /** Included in the phone's backup. */
  documents: FileStore;
  keyValueStore: KeyValueStore;
}

/** Everything that the app needs from its environment. Each entry point builds its own set. */
export interface Services extends JournalStorage {
  /** Not backed up; the system can remove these files at any time. */
  cache: FileStore;
  photos: PhotoStore;
  random: RandomSource;
  locale: DeviceLocale;
  clock: Clock;
  haptics: Haptics;
  systemAppearance: SystemAppearance;
  lifecycle: Lifecycle;
  links: Links;
  shareSheet: ShareSheet;
  photoPicker: PhotoPicker;
  sharedContent: SharedContent;
  notifications: Notifications;
  viewCapture: ViewCapture;
  entitlements: Entitlements;
  widgets: Widgets;
  deviceCalendar: DeviceCalendar;
  /** Null when no service is connected. */
  worldEvents: WorldEvents | null;
  /** Null when no service is connected. */
  musicCatalog: MusicCatalog | null;
  audioPlayer: AudioPlayer;
  placeSearch: PlaceSearch;
  deviceLocation: DeviceLocation;
  maps: Maps;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  syncTransport: SyncTransport;
  transferFiles: TransferFiles;
  deviceAuthentication: DeviceAuthentication;
  screenPrivacy: ScreenPrivacy;
}
