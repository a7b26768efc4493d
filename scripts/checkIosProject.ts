import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expo } from '../mobile/app.json';
import { palette } from '../mobile/src/theme/palette';
import { captures, type Guarantees, NATIVE_LOCALES, textReader } from './checkNativeShared';

const PROMPTS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

const PNG_COLOUR_TYPE_OFFSET = 25;
const PNG_RGB = 2;

export function iosGuarantees(project: string): Guarantees {
  const [name = ''] = captures(readdirSync(project).join('\n'), /(.+)\.xcodeproj/);
  const app = path.join(project, name);
  const read = textReader(app);
  const xcodeProject = read(`../${name}.xcodeproj/project.pbxproj`);
  const infoPlist = read('Info.plist');
  const plistValue = (key: string, type: string) =>
    captures(infoPlist, new RegExp(`<key>${key}</key>\\s*<${type}>([^]*?)</${type}>`))[0] ?? '';
  const translation = (tag: string, key: string) =>
    captures(read(`Supporting/${tag}.lproj/InfoPlist.strings`), new RegExp(`${key} = "(.+)";`))[0];

  return {
    'has the app id': () =>
      assert.deepEqual(
        new Set(captures(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?([^";]*)/)),
        new Set([expo.ios.bundleIdentifier]),
      ),
    'has an icon without an alpha channel'() {
      const icon = path.join(app, 'Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png');
      assert.equal(readFileSync(icon)[PNG_COLOUR_TYPE_OFFSET], PNG_RGB);
    },
    'has a splash in the page colour'() {
      const colours = read('Images.xcassets/SplashScreenBackground.colorset/Contents.json');
      const channels = ['red', 'green', 'blue']
        .flatMap((channel) => captures(colours, new RegExp(`"${channel}": "(.*)"`)))
        .map((share) => Math.round(Number(share) * 255));
      assert.equal(`#${Buffer.from(channels).toString('hex').toUpperCase()}`, palette.page);
      assert.match(read('SplashScreen.storyboard'), /image="SplashScreenLogo"/);
    },
    'declares the app’s languages': () =>
      assert.deepEqual(
        captures(plistValue('CFBundleLocalizations', 'array'), /<string>(.*?)</),
        NATIVE_LOCALES.map(({ tag }) => tag),
      ),
    'is named as the app names itself in each language'() {
      for (const { tag, appName } of NATIVE_LOCALES) {
        assert.equal(translation(tag, 'CFBundleDisplayName'), appName);
      }
    },
    'has the camera and photo prompts in each language'() {
      for (const key of PROMPTS) {
        assert.equal(plistValue(key, 'string'), translation('en', key));
        const texts = new Set(NATIVE_LOCALES.flatMap(({ tag }) => translation(tag, key) ?? []));
        assert.equal(texts.size, NATIVE_LOCALES.length, `${key} is missing or repeated`);
      }
    },
    'asks only for the camera and photos in a release'() {
      assert.deepEqual(captures(infoPlist, /<key>(\w+UsageDescription)</).sort(), [
        'NSCameraUsageDescription',
        'NSLocalNetworkUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ]);
      assert.match(xcodeProject, /Delete :NSLocalNetworkUsageDescription/);
    },
    'excludes Documents from iCloud backup before the app starts': () =>
      assert.match(
        read('AppDelegate.swift'),
        /didFinishLaunching[^]*\.documentDirectory[^]*isExcludedFromBackup = true[^]*setResourceValues[^]*ExpoReactNativeFactory\(/,
      ),

    'has adopted the scene life cycle'() {
      assert.match(infoPlist, /<key>UIApplicationSceneManifest<[^]*<key>UISceneDelegateClassName</);
      assert.doesNotMatch(read('AppDelegate.swift'), /UIWindow\(frame:/);
    },

    'answers the export-compliance question': () =>
      assert.match(infoPlist, /<key>ITSAppUsesNonExemptEncryption<\/key>\s*<false\/>/),
    'refuses cleartext in a release'() {
      assert.equal(
        plistValue('NSAppTransportSecurity', 'dict').replace(/\s|<\/?key>/g, ''),
        'NSAllowsArbitraryLoads<false/>NSAllowsLocalNetworking<true/>',
      );
      assert.match(xcodeProject, /buildPhases = \([^)]*Refuse cleartext in a release/);
      assert.match(xcodeProject, /plutil -replace \S+\.NSAllowsLocalNetworking -bool NO/);
    },
    'reaches Metro in a development build'() {
      assert.match(infoPlist, /<key>NSAllowsLocalNetworking<\/key>\s*<true\/>/);
      assert.match(xcodeProject, /CONFIGURATION\\" = Debug \] \|\| plutil/);
      assert.match(infoPlist, /<string>exp\+/);
    },
    'has no updates service': () =>
      assert.match(read('Supporting/Expo.plist'), /<key>EXUpdatesEnabled<\/key>\s*<false\/>/),
  };
}
