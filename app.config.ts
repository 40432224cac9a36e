import type { ExpoConfig } from 'expo/config';

import dePrompts from './locales/de/permissionPrompts.json';
import deWidgetPicker from './locales/de/widgetPicker.json';
import enPrompts from './locales/en/permissionPrompts.json';
import enWidgetPicker from './locales/en/widgetPicker.json';
import esPrompts from './locales/es/permissionPrompts.json';
import esWidgetPicker from './locales/es/widgetPicker.json';
import frPrompts from './locales/fr/permissionPrompts.json';
import frWidgetPicker from './locales/fr/widgetPicker.json';
import { version } from './package.json';
import blockedPermissions from './plugins/blockedPermissions.json';
import widgetNames from './services/widgets/widgetNames.json';

const APPLICATION_ID = 'app.volvelle.journal';

/** Without a key, Android shows the map in the app's own tile view. */
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const locales = {
  en: { ios: enPrompts, android: { widget_description: enWidgetPicker.description } },
  es: { ios: esPrompts, android: { widget_description: esWidgetPicker.description } },
  fr: { ios: frPrompts, android: { widget_description: frWidgetPicker.description } },
  de: { ios: dePrompts, android: { widget_description: deWidgetPicker.description } },
};

const widgetPickerTexts = { en: enWidgetPicker, es: esWidgetPicker, fr: frWidgetPicker, de: deWidgetPicker };

const iosWidget = {
  name: widgetNames.ios,
  displayName: enWidgetPicker.name,
  description: enWidgetPicker.description,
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
  description: '@string/widget_description',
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
    blockedPermissions: Object.values(blockedPermissions).flat(),
  },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  plugins: [
    // A plugin's changes apply after those of the plugins below it, and these two amend the libraries' output.
    './plugins/withoutUnusedCapabilities',
    ['./plugins/withExtensionTexts', widgetPickerTexts],
    './plugins/withAndroidBackupRules',
    './plugins/withPrivateWidgetImages',
    // An app built with Xcode 27 or later does not launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: [iosWidget],
      },
    ],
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
