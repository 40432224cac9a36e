import type { ExpoConfig } from 'expo/config';

import dePrompts from './locales/de/permissionPrompts.json';
import enPrompts from './locales/en/permissionPrompts.json';
import esPrompts from './locales/es/permissionPrompts.json';
import frPrompts from './locales/fr/permissionPrompts.json';
import { version } from './package.json';
import widgetNames from './services/widgets/widgetNames.json';

const APPLICATION_ID = 'app.volvelle.journal';

/** Without a key, Android shows the map in the app's own tile view. */
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const locales = {
  en: { ios: enPrompts },
  es: { ios: esPrompts },
  fr: { ios: frPrompts },
  de: { ios: dePrompts },
};

const WIDGET_DESCRIPTION = 'Today’s anniversary, or a surprise from your journal.';

const iosWidget = {
  name: widgetNames.ios,
  displayName: 'Memory',
  description: WIDGET_DESCRIPTION,
  supportedFamilies: ['systemSmall', 'systemMedium'],
  contentMarginsDisabled: true,
};

const androidWidgets = [
  { size: 'small', minWidth: '110dp', targetCellWidth: 2 } as const,
  { size: 'medium', minWidth: '250dp', targetCellWidth: 4 } as const,
].map(({ size, ...width }) => ({
  ...width,
  name: widgetNames.android[size],
  label: 'Volvelle',
  description: WIDGET_DESCRIPTION,
  previewImage: `./assets/widgets/${size}.png`,
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal',
  // The shortest period that Android allows.
  updatePeriodMillis: 30 * 60_000,
}));

const androidWidgetFonts = [
  'fraunces/600SemiBold/Fraunces_600SemiBold',
  'inter/400Regular/Inter_400Regular',
  'courier-prime/700Bold/CourierPrime_700Bold',
].map((font) => `./node_modules/@expo-google-fonts/${font}.ttf`);

const config: ExpoConfig = {
  name: 'Volvelle',
  slug: 'volvelle',
  scheme: 'volvelle',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { ...enPrompts },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#183934' },
    // Libraries and the template declare these for features that the app does not use.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.READ_MEDIA_IMAGES'],
  },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  plugins: [
    './plugins/withAndroidBackupRules',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: '#EFE6D2',
        dark: { backgroundColor: '#17130F' },
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    [
      'expo-secure-store',
      { configureAndroidBackup: false, faceIDPermission: enPrompts.NSFaceIDUsageDescription },
    ],
    ['expo-local-authentication', { faceIDPermission: enPrompts.NSFaceIDUsageDescription }],
    [
      'expo-image-picker',
      {
        photosPermission: enPrompts.NSPhotoLibraryUsageDescription,
        cameraPermission: enPrompts.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: enPrompts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-calendar',
      { calendarPermission: enPrompts.NSCalendarsFullAccessUsageDescription, remindersPermission: false },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#A8341C' }],
    ['react-native-android-widget', { widgets: androidWidgets, fonts: androidWidgetFonts }],
    ['expo-widgets', { widgets: [iosWidget] }],
    // Follows expo-widgets, or the app group entitlement is duplicated.
    [
      'expo-share-intent',
      {
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsWebPageWithMaxCount: 1,
          // Above the photo limit, so that the app can explain the limit instead of missing from the share sheet.
          NSExtensionActivationSupportsImageWithMaxCount: 50,
        },
        androidIntentFilters: ['text/*', 'image/*'],
        androidMultiIntentFilters: ['image/*'],
      },
    ],
    './plugins/withShareReplayGuard',
  ],
};

export default config;
