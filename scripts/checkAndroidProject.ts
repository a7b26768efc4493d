import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { strFromU8, unzipSync } from 'fflate';

import { expo } from '../mobile/app.json';
import { palette } from '../mobile/src/theme/palette';
import { packages } from '../package-lock.json';
import { captures, type Guarantees, NATIVE_LOCALES, textReader } from './checkNativeShared';
import { ROOT } from './paths';

const RES = 'app/src/main/res';
const REMINDER_ICON = 'ic_racking_reminder';
const NOTIFEE_CORE = 'app/notifee/core';

const NEEDED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
  // The image picker opens no camera without it on Android 9 and older.
  'WRITE_EXTERNAL_STORAGE',
];

/** Blocked outright, because a library that Gradle downloads could ask for them unseen. */
const REFUSED_PERMISSIONS = [
  'RECORD_AUDIO',
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_MEDIA_LOCATION',
  'SYSTEM_ALERT_WINDOW',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
];

const permissionsIn = (manifest: string) =>
  captures(manifest, /<uses-permission[^>]*android:name="(?:android\.permission\.)?([^"]+)"/);

/** The manifests that Gradle merges into the app's from the installed packages. */
function libraryManifests() {
  const inSource = Object.keys(packages)
    .map((folder) => path.join(ROOT, folder, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .map((file) => readFileSync(file, 'utf8'));
  const notifee = path.join(ROOT, 'node_modules/@notifee/react-native/android/libs', NOTIFEE_CORE);
  const inArchives = readdirSync(notifee, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.aar'))
    .map((file) => readFileSync(path.join(notifee, file)))
    .map((archive) => unzipSync(archive, { filter: ({ name }) => name === 'AndroidManifest.xml' }))
    .flatMap((entries) => Object.values(entries).map((entry) => strFromU8(entry)));
  return [...inSource, ...inArchives];
}

export function androidGuarantees(project: string): Guarantees {
  const read = textReader(project);
  const manifest = read('app/src/main/AndroidManifest.xml');
  const blocked = permissionsIn(captures(manifest, /(<[^>]*tools:node="remove"[^>]*>)/).join());
  const application = (attribute: string) =>
    captures(manifest, new RegExp(`<application[^>]* android:${attribute}="([^"]*)"`))[0];
  const colour = (name: string) =>
    captures(read(`${RES}/values/colors.xml`), new RegExp(`name="${name}">([^<]*)`))[0];
  const assertExists = (file: string) =>
    assert.ok(existsSync(path.resolve(project, file)), `${file} is missing`);

  return {
    'has the app id': () =>
      assert.deepEqual(captures(read('app/build.gradle'), /applicationId '(.*)'/), [
        expo.android.package,
      ]),
    'has an adaptive icon with a monochrome layer'() {
      assert.equal(colour('iconBackground'), palette.olive);
      assertExists(`${RES}/mipmap-xxxhdpi/ic_launcher_foreground.webp`);
      assert.match(read(`${RES}/mipmap-anydpi-v26/ic_launcher.xml`), /<monochrome /);
    },
    'has a splash in the page colour'() {
      assert.equal(colour('splashscreen_background'), palette.page);
      assertExists(`${RES}/drawable-xxxhdpi/splashscreen_logo.png`);
    },
    'keeps the reminder icon through resource shrinking'() {
      assertExists(`${RES}/drawable-xxxhdpi/${REMINDER_ICON}.png`);
      assert.deepEqual(captures(read(`${RES}/raw/keep_${REMINDER_ICON}.xml`), /:keep="(.*?)"/), [
        `@drawable/${REMINDER_ICON}`,
      ]);
    },
    'declares the app’s languages'() {
      assert.equal(application('localeConfig'), '@xml/locales_config');
      assert.deepEqual(
        captures(read(`${RES}/xml/locales_config.xml`), /android:name="(.*?)"/),
        NATIVE_LOCALES.map(({ tag }) => tag),
      );
    },
    'is named as the app names itself in each language'() {
      for (const { tag, appName } of NATIVE_LOCALES) {
        const strings = read(`${RES}/values-b+${tag.replace('-', '+')}/strings.xml`);
        assert.deepEqual(captures(strings, /name="app_name">"(.*)"</), [appName]);
      }
    },
    'stays out of cloud backup': () => assert.equal(application('allowBackup'), 'false'),
    'blocks microphone, location, overlay and exact alarms': () =>
      assert.deepEqual(
        REFUSED_PERMISSIONS.filter((name) => !blocked.includes(name)),
        [],
      ),
    'asks, with its libraries, for exactly the permissions it needs'() {
      const asked = new Set([manifest, ...libraryManifests()].flatMap(permissionsIn));
      const kept = [...asked].filter((name) => !blocked.includes(name));
      assert.deepEqual(kept.sort(), NEEDED_PERMISSIONS);
    },
    'refuses cleartext in a release'() {
      assert.equal(application('usesCleartextTraffic'), 'false');
      // One would override the attribute above.
      assert.equal(application('networkSecurityConfig'), undefined);
    },
    'reaches Metro in a development build'() {
      const debug = read('app/src/debug/AndroidManifest.xml');
      assert.match(debug, /android:usesCleartextTraffic="true"/);
      assert.match(debug, /tools:replace="android:usesCleartextTraffic"/);
      assert.match(manifest, /android:scheme="exp\+/);
    },
    'has no updates service': () =>
      assert.match(manifest, /"expo\.modules\.updates\.ENABLED" android:value="false"/),
    'finds Notifee’s Maven folder'() {
      const [url] = captures(
        read('gradle.properties'),
        /extraMavenRepos=.*"url":"(.*?notifee.*?)"/,
      );
      assert.ok(url, 'gradle.properties names no Maven folder for Notifee');
      // Gradle resolves a relative address from the folder of the module that it is building.
      assertExists(path.resolve(project, 'app', url, NOTIFEE_CORE, 'maven-metadata.xml'));
    },
  };
}
