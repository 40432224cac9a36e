const {
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

/** expo-notifications and expo-widgets always add the entitlement. The app's notifications are local. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

function withoutLiveActivities(config) {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });
}

/** expo-image-picker needs the permission for the camera, but only up to Android 9 (API level 28). */
function withLimitedStoragePermission(config) {
  return withAndroidManifest(config, (modConfig) => {
    const permission = modConfig.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    permission.$['android:maxSdkVersion'] = '28';
    return modConfig;
  });
}

/** Removes what the libraries' plugins add for unused features and offer no option for. */
module.exports = function withoutUnusedCapabilities(config) {
  return withPlugins(config, [withoutPushEntitlement, withoutLiveActivities, withLimitedStoragePermission]);
};
