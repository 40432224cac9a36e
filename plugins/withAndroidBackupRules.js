const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

/** Puts the journal in Android's backup. expo-secure-store's own rules would include shared preferences only. */
module.exports = function withAndroidBackupRules(config) {
  const configWithRuleFiles = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'plugins/backupRules'),
        path.join(platformProjectRoot, 'app/src/main/res/xml'),
        {
          recursive: true,
        },
      );
      return modConfig;
    },
  ]);

  return withAndroidManifest(configWithRuleFiles, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
