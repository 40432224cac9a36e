import { IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/constants/languages';
import permissionPrompts from '@/locales/en/permissionPrompts.json';

const TARGET_NAMES = ['ExpoWidgetsTarget', 'ShareExtension', 'Volvelle'];
const APP_GROUP = 'group.app.volvelle.journal';

/** Returns the text of each `tagName` element of a property list, at any depth. */
function getElementTexts(propertyList: string, tagName: 'key' | 'string'): string[] {
  return [...propertyList.matchAll(new RegExp(`<${tagName}>(.*?)</${tagName}>`, 'g'))].map(
    (match) => match[1]!,
  );
}

function checkTargets(projectDirectory: string): void {
  const targets = IOSConfig.Target.getNativeTargets(IOSConfig.XcodeUtils.getPbxproj(projectDirectory));
  assert.deepEqual(targets.map(([, { name }]) => IOSConfig.XcodeUtils.unquote(name)).sort(), TARGET_NAMES);
}

function checkEntitlements(iosDirectory: string): void {
  for (const name of TARGET_NAMES) {
    const entitlements = readFileSync(path.join(iosDirectory, name, `${name}.entitlements`), 'utf8');
    assert.deepEqual(
      { name, keys: getElementTexts(entitlements, 'key'), values: getElementTexts(entitlements, 'string') },
      { name, keys: ['com.apple.security.application-groups'], values: [APP_GROUP] },
    );
  }
}

function checkInfoPlist(iosDirectory: string): void {
  const infoPlist = readFileSync(path.join(iosDirectory, 'Volvelle/Info.plist'), 'utf8');
  const keys = getElementTexts(infoPlist, 'key');
  const texts = getElementTexts(infoPlist, 'string');
  assert.deepEqual(
    keys.filter((key) => key.endsWith('UsageDescription')).sort(),
    Object.keys(permissionPrompts).sort(),
  );
  for (const [key, prompt] of Object.entries(permissionPrompts)) {
    assert.ok(texts.includes(prompt), `A plugin replaced the text of ${key}`);
  }
  for (const key of ['UIBackgroundModes', 'NSSupportsLiveActivities']) {
    assert.ok(!keys.includes(key), `Info.plist declares ${key}`);
  }
  assert.match(infoPlist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/, 'The release allows cleartext HTTP');
}

function checkSceneLifeCycle(iosDirectory: string): void {
  const infoPlist = readFileSync(path.join(iosDirectory, 'Volvelle/Info.plist'), 'utf8');
  assert.ok(
    getElementTexts(infoPlist, 'key').includes('UIApplicationSceneManifest'),
    'Info.plist has no UIApplicationSceneManifest, which the iOS 27 SDK requires at launch',
  );
}

function checkTranslations(iosDirectory: string): void {
  const filePaths = LANGUAGES.flatMap((language) => [
    `Volvelle/Supporting/${language}.lproj/InfoPlist.strings`,
    `ExpoWidgetsTarget/${language}.lproj/Localizable.strings`,
  ]);
  for (const filePath of filePaths)
    assert.ok(existsSync(path.join(iosDirectory, filePath)), `${filePath} is missing`);
}

export function checkIosProject(projectDirectory: string): void {
  const iosDirectory = path.join(projectDirectory, 'ios');
  checkTargets(projectDirectory);
  checkEntitlements(iosDirectory);
  checkInfoPlist(iosDirectory);
  checkSceneLifeCycle(iosDirectory);
  checkTranslations(iosDirectory);
  console.log('The iOS project has the expected prompts, entitlements, widget and share extension.');
}
