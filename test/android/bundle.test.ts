import { beforeAll, expect, test } from 'vitest';
import { captured, find, MOBILE, MODULES, read, runExpo, scratchFolder } from './project';
import { TRACKER_HOSTS, TRACKER_PACKAGES } from './trackers';

const output = scratchFolder();

let bundle;
let ours;
let packages;

beforeAll(async () => {
  // Hermes's compiler does not come built for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await runExpo(MOBILE, 'expo', 'export', '--platform', 'android', '--source-maps', '--output-dir', output, ...flags);
  const [map] = find(output, '_expo/static/js/android/*.map');
  bundle = read(map.replace(/\.map$/, ''));
  const { sources } = JSON.parse(read(map));
  ours = sources.filter((path) => !path.includes('node_modules/'));
  packages = [...new Set(sources.flatMap((path) => captured(path, /.*node_modules\/((?:@[^/]+\/)?[^/]+)/g)))];
});

test('the bundle holds the entry, the core, the screens and every native module', () => {
  const modules = MODULES.map(({ name }) => `/mobile/modules/${name}/index.ts`);
  expect(ours).toEqual(expect.arrayContaining(['/mobile/index.tsx', '/mobile/App.tsx', '/core/start.ts', ...modules]));
});

test('the bundle holds no stand-in, test or server code', () => {
  expect(ours.filter((path) => /^\/(dev|test|bench|server)\/|\.test\./.test(path))).toEqual([]);
  expect(packages).not.toContain('react-native-web');
});

test('no bundled package is a tracker', () => {
  expect(packages).toContain('react-native');
  expect(packages.filter((name) => name.match(TRACKER_PACKAGES))).toEqual([]);
});

test('the bundle names no analytics endpoint', () => {
  expect(bundle.includes('auth failed'), 'strings can be read in the bundle').toBe(true);
  expect(bundle.match(TRACKER_HOSTS)).toBeNull();
});
