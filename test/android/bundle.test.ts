import { beforeAll, expect, test } from 'vitest';
import { BRIDGED, captured, find, MOBILE, read, runExpo, scratchFolder } from './project';
import { TRACKER_HOSTS, TRACKER_PACKAGES } from './trackers';

/** Node, Chromium or TypeScript's types have these, so nothing else would notice. Each is in no Hermes, or only a later one. */
const NOT_IN_HERMES = [
  /\.(toSorted|fromAsync|withResolvers|isWellFormed|toWellFormed|isSubsetOf|symmetricDifference|throwIfAborted)\(/g,
  /\b(Object\.groupBy|Map\.groupBy|Promise\.try|RegExp\.escape|Uint8Array\.from(Base64|Hex))\(/g,
  /\.(keys|values|entries)\(\)\s*\.(?!next)\w+\(/g,
  /\bIntl\.(?!Collator|DateTimeFormat|NumberFormat)\w+/g,
];

const output = scratchFolder();

let bundle;
let ours;
let packages;
let textOf;

beforeAll(async () => {
  // Hermes's compiler does not come built for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await runExpo(MOBILE, 'expo', 'export', '--platform', 'android', '--source-maps', '--output-dir', output, ...flags);
  const [map] = find(output, '_expo/static/js/android/*.map');
  bundle = read(map.replace(/\.map$/, ''));
  const { sources, sourcesContent } = JSON.parse(read(map));
  textOf = (path) => sourcesContent[sources.indexOf(path)];
  ours = sources.filter((path) => !path.includes('node_modules/'));
  packages = [...new Set(sources.flatMap((path) => captured(path, /.*node_modules\/((?:@[^/]+\/)?[^/]+)/g)))];
});

test('the bundle holds the entry, the core, the screens and every native module', () => {
  const modules = BRIDGED.map(({ name }) => `/mobile/modules/${name}/index.ts`);
  expect(ours).toEqual(expect.arrayContaining(['/mobile/index.tsx', '/mobile/App.tsx', '/core/start.ts', ...modules]));
});

test('the bundle holds no stand-in, test or server code', () => {
  expect(ours.filter((path) => /^\/(dev|test|bench|server)\/|\.test\./.test(path))).toEqual([]);
  expect(packages).not.toContain('react-native-web');
});

const usesOf = (patterns, paths) =>
  paths.flatMap((path) =>
    patterns.flatMap((pattern) => textOf(path).match(pattern) ?? []).map((use) => `${path}: ${use}`),
  );

test('our code calls no built-in that Hermes lacks', () => {
  expect(usesOf(NOT_IN_HERMES, ours)).toEqual([]);
});

test("the core and the adapters use none of JavaScript's timers, which stand still with no screen in front", () => {
  const timers = /\b(setTimeout|setInterval|requestAnimationFrame|AbortSignal\.timeout)\(/g;
  const screenless = ours.filter((path) => /^\/(core|mobile\/lib)\//.test(path));
  expect(usesOf([timers], screenless)).toEqual([]);
});

test('no bundled package is a tracker', () => {
  expect(packages).toContain('react-native');
  expect(packages.filter((name) => name.match(TRACKER_PACKAGES))).toEqual([]);
});

test('the bundle names no analytics endpoint', () => {
  expect(bundle.includes('auth failed'), 'strings can be read in the bundle').toBe(true);
  expect(bundle.match(TRACKER_HOSTS)).toBeNull();
});
