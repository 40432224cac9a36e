const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

const SOURCE_FILE_NAME = 'LauncherImageProvider.java';

const PROVIDERS = [
  { 'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider', 'tools:node': 'remove' },
  {
    'android:name': 'app.volvelle.widgets.LauncherImageProvider',
    'android:authorities': '${applicationId}.rnwidget.imageprovider',
    'android:exported': 'true',
  },
];

/** Replaces react-native-android-widget's content provider, which lets any app read a widget's photo and title. */
module.exports = function withPrivateWidgetImages(config) {
  const configWithSource = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'plugins', SOURCE_FILE_NAME),
        path.join(platformProjectRoot, 'app/src/main/java/app/volvelle/widgets', SOURCE_FILE_NAME),
      );
      return modConfig;
    },
  ]);

  return withAndroidManifest(configWithSource, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const providerNames = PROVIDERS.map((attributes) => attributes['android:name']);
    const otherProviders = (application.provider ?? []).filter(
      ({ $ }) => !providerNames.includes($['android:name']),
    );
    application.provider = [...otherProviders, ...PROVIDERS.map((attributes) => ({ $: attributes }))];
    return modConfig;
  });
};
