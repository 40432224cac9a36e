const { AndroidConfig, IOSConfig, withStringsXml, withXcodeProject } = require('expo/config-plugins');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

/** Writes `entries` to `<targetName>/<language>.lproj/<fileName>`, and adds that file to the target's resources. */
function addStringsFile({ modRequest, modResults: project }, { targetName, language, fileName, entries }) {
  const groupName = `${targetName}/${language}.lproj`;
  const directory = path.join(modRequest.platformProjectRoot, groupName);
  const lines = Object.entries(entries).map(
    ([key, text]) => `${JSON.stringify(key)} = ${JSON.stringify(text)};\n`,
  );
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, fileName), lines.join(''));

  const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  if (!target.buildPhases.some(({ comment }) => comment === 'Resources')) {
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  }
  IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
  const filepath = `${language}.lproj/${fileName}`;
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    filepath,
    groupName,
    project,
    targetUuid,
    isBuildFile: true,
  });
}

function withIosExtensionTexts(config, textsByLanguage) {
  const englishTexts = textsByLanguage.en;
  return withXcodeProject(config, (modConfig) => {
    for (const [language, { name, description }] of Object.entries(textsByLanguage)) {
      // SwiftUI looks up the English literals of the generated widget as keys.
      addStringsFile(modConfig, {
        targetName: 'ExpoWidgetsTarget',
        language,
        fileName: 'Localizable.strings',
        entries: { [englishTexts.name]: name, [englishTexts.description]: description },
      });
      // expo-share-intent's option for this name also names the target, which would collide with the app's.
      addStringsFile(modConfig, {
        targetName: 'ShareExtension',
        language,
        fileName: 'InfoPlist.strings',
        entries: { CFBundleDisplayName: config.name },
      });
    }
    return modConfig;
  });
}

/** Adds the default of the string that `locales` in app.config.ts translates. */
function withAndroidWidgetDescription(config, description) {
  return withStringsXml(config, (modConfig) => {
    const item = AndroidConfig.Resources.buildResourceItem({
      name: 'widget_description',
      value: description,
    });
    modConfig.modResults = AndroidConfig.Strings.setStringItem([item], modConfig.modResults);
    return modConfig;
  });
}

/** Translates the widgets in the system's picker, and gives the iOS share extension the app's name. */
module.exports = function withExtensionTexts(config, textsByLanguage) {
  return withAndroidWidgetDescription(
    withIosExtensionTexts(config, textsByLanguage),
    textsByLanguage.en.description,
  );
};
