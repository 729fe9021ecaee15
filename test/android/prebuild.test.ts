import { cpSync, existsSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import appConfig from '../../mobile/app.json';
import palette from '../../mobile/constants/palette.json';
import { captured, find, MOBILE, MODULES, read, ROOT, runExpo, scratchFolder } from './project';
import { declarationsIn, resourcesIn, resourcesNamedIn } from './symbols';
import { TRACKER_PACKAGES } from './trackers';
import { attribute, elements, nameOf, parseXml } from './xml';

// A copy, so that the checkout and a developer's own android/ stay as they are.
const scratch = scratchFolder();
const copy = join(scratch, 'mobile');
const main = join(copy, 'android/app/src/main');

let manifest;
let expoProjects;
let libraries;

beforeAll(async () => {
  cpSync(MOBILE, copy, { recursive: true, filter: (path) => path !== join(MOBILE, 'android') });
  symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'));
  await runExpo(copy, 'expo', 'prebuild', '--platform', 'android', '--no-install');
  manifest = parseXml(join(main, 'AndroidManifest.xml'));

  const autolink = async (command) =>
    JSON.parse(await runExpo(copy, 'expo-modules-autolinking', command, '--platform', 'android', '--json'));
  expoProjects = (await autolink('resolve')).modules.flatMap(({ projects }) => projects);
  const others = Object.values((await autolink('react-native-config')).dependencies).map(
    ({ platforms }) => platforms.android,
  );
  libraries = [...new Set([...expoProjects, ...others].map(({ sourceDir }) => sourceDir))];
});

const isRemoval = (element) => element.getAttribute('tools:node') === 'remove';

/** As the manifest merger would leave them, for the app and each library whose manifest is in its npm package. */
function merged(...tags) {
  const removed = elements(manifest, ...tags)
    .filter(isRemoval)
    .map(nameOf);
  const manifests = libraries.flatMap((library) => find(library, 'src/main/AndroidManifest.xml')).map(parseXml);
  return [manifest, ...manifests]
    .flatMap((one) => elements(one, ...tags))
    .filter((one) => !removed.includes(nameOf(one)));
}

const components = () => merged('activity', 'activity-alias', 'service', 'receiver', 'provider');

test('the app asks for exactly the permissions that it uses', () => {
  const asked = new Set(merged('uses-permission').map((element) => nameOf(element).replace('android.permission.', '')));
  expect([...asked].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'CHANGE_NETWORK_STATE',
    'CHANGE_WIFI_MULTICAST_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'INTERNET',
    'NEARBY_WIFI_DEVICES',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
    'WAKE_LOCK',
  ]);
});

test('scanning needs no location permission', () => {
  const scanning = merged('uses-permission').filter((element) => /BLUETOOTH_SCAN|NEARBY_WIFI/.test(nameOf(element)));
  expect(scanning.map((element) => attribute(element, 'usesPermissionFlags'))).toEqual([
    'neverForLocation',
    'neverForLocation',
  ]);
});

test('other apps can open only the main screen and the share target', () => {
  const open = components().filter((one) => attribute(one, 'exported') === 'true' && !attribute(one, 'permission'));
  expect(open.map(nameOf)).toEqual(['.MainActivity', 'app.hitherly.inbox.ShareActivity']);
  const unstated = components().filter((one) => elements(one, 'intent-filter').length && !attribute(one, 'exported'));
  expect(unstated.map(nameOf)).toEqual([]);
});

test.each([
  ['android.intent.action.SEND', ''],
  ['android.intent.action.SEND_MULTIPLE', ''],
  ['android.intent.action.PROCESS_TEXT', ''],
  ['android.intent.action.BOOT_COMPLETED', ''],
  ['android.intent.action.MY_PACKAGE_REPLACED', ''],
  ['android.service.quicksettings.action.QS_TILE', 'BIND_QUICK_SETTINGS_TILE'],
  ['android.accessibilityservice.AccessibilityService', 'BIND_ACCESSIBILITY_SERVICE'],
  ['android.service.notification.NotificationListenerService', 'BIND_NOTIFICATION_LISTENER_SERVICE'],
])('one component answers %s', (action, permission) => {
  const answering = components().filter((one) => elements(one, 'action').map(nameOf).includes(action));
  expect(answering.map((one) => attribute(one, 'permission').replace('android.permission.', ''))).toEqual([permission]);
});

test('the foreground service has the type that may start at boot and run for ever', () => {
  const types = merged('service').map((service) => attribute(service, 'foregroundServiceType'));
  expect(types.filter(Boolean)).toEqual(['connectedDevice']);
});

test('nothing is backed up or copied to a new phone', () => {
  const [application] = elements(manifest, 'application');
  expect(attribute(application, 'allowBackup')).toBe('false');
  const [rules] = find(
    MOBILE,
    `modules/*/android/src/main/res/${attribute(application, 'dataExtractionRules').slice(1)}.xml`,
  );
  const [transfer] = elements(parseXml(rules), 'device-transfer');
  const excluded = elements(transfer, 'exclude').map((rule) => rule.getAttribute('domain'));
  expect(excluded).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
});

test('a release reaches the Mac over ws://, needs Android 12 and has room for History', () => {
  expect(attribute(elements(manifest, 'application')[0], 'usesCleartextTraffic')).toBe('true');
  expect(read(copy, 'android/gradle.properties').split('\n')).toEqual(
    expect.arrayContaining(['android.minSdkVersion=31', 'AsyncStorage_db_size_in_MB=1024']),
  );
});

test('the build has our id, a code made from the version, and the release rules', () => {
  const gradle = read(copy, 'android/app/build.gradle');
  const [major, minor, patch] = appConfig.expo.version.split('.').map(Number);
  expect(gradle).toContain("applicationId 'app.hitherly'");
  expect(gradle).toContain(`versionCode ${major * 1e6 + minor * 1e3 + patch}\n`);
  const applied = captured(gradle, /^apply from: new File\(rootDir, '(.+)'\)/gm);
  expect(applied.map((path) => existsSync(join(copy, 'android', path)))).toEqual([true]);
});

test('the native theme is Material 3 in the colours of the palette', () => {
  expect(read(main, 'res/values/styles.xml')).toContain('name="AppTheme" parent="Theme.Material3.DayNight');
  expect(read(main, 'res/values/colors.xml')).toContain(`"palette_surface">${palette.light.surface}<`);
  expect(read(main, 'res/values-night/colors.xml')).toContain(`"palette_surface">${palette.dark.surface}<`);
});

test("each class and resource in the app's manifest and theme exists", () => {
  const classes = elements(manifest, 'application', 'activity', 'service', 'receiver', 'provider').map((element) =>
    nameOf(element).replace(/^\./, 'app.hitherly.'),
  );
  expect(declarationsIn(main)).toEqual(expect.arrayContaining(classes));

  const named = ['AndroidManifest.xml', 'res/values/styles.xml'].flatMap((path) => resourcesNamedIn(join(main, path)));
  expect([main, ...MODULES.map((module) => module.main)].flatMap(resourcesIn)).toEqual(expect.arrayContaining(named));
});

test.each(MODULES)('autolinking finds $name', ({ name, classes }) => {
  const project = expoProjects.find(({ sourceDir }) => sourceDir === join(copy, 'modules', name, 'android'));
  expect(project).toMatchObject({ name, modules: classes.map((classifier) => ({ classifier })) });
});

test('no native library of a release is, or links, a tracker', () => {
  const linked = [...libraries, join(copy, 'android/app')]
    .flatMap((library) => find(library, 'build.gradle*'))
    .flatMap((path) => captured(read(path).replace(/^\s*debugOnly .*/gm, ''), /['"]([\w.-]+:[\w.-]+)[:'"]/g));
  expect(linked).toContain('com.google.zxing:core');
  const packages = libraries.flatMap((library) => captured(library, /.*node_modules\/(.+)/g));
  expect([...packages, ...linked].filter((name) => name.match(TRACKER_PACKAGES))).toEqual([]);
});

test("the system's WebView is told not to report its use", () => {
  const optOut = merged('meta-data').filter((one) => nameOf(one) === 'android.webkit.WebView.MetricsOptOut');
  expect(optOut.map((one) => attribute(one, 'value'))).toEqual(['true']);
});

test('the app targets an Android that lets it reach the local network without ACCESS_LOCAL_NETWORK', () => {
  const versions = read(ROOT, 'node_modules/react-native/gradle/libs.versions.toml');
  expect(read(copy, 'android/gradle.properties')).not.toContain('targetSdkVersion');
  expect(Number(captured(versions, /^targetSdk = "(\d+)"/gm)[0])).toBeLessThan(37);
});
