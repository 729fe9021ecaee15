import { MAX_FILE_BYTES } from '@hitherly/core/protocol/limits';
import { spawnSync } from 'node:child_process';
import { describe, expect, test } from 'vitest';
import { isInstalled, isOnClasspath } from './libraries';
import { captured, find, kotlinIn, MOBILE, MODULES, read, ROOT } from './project';
import {
  declarationsIn,
  importsIn,
  publicDeclarationsIn,
  resourcesIn,
  resourcesNamedIn,
  unimportedIn,
  unknownTypesIn,
} from './symbols';
import { elements, nameOf, parseXml } from './xml';

const namespaceOf = ({ folder }) => captured(read(folder, 'android/build.gradle'), /namespace ['"](.+)['"]/g)[0];
const missing = (wanted, present) => wanted.filter((name) => !present.includes(name));

test('the Kotlin parses and keeps its style', ({ skip }) => {
  const files = MODULES.flatMap(({ main }) => find(main, '**/*.kt'));
  const { error, status, stdout, stderr } = spawnSync('ktlint', ['--relative', ...files], { cwd: ROOT });
  if (error && !process.env.CI) {
    console.warn('SKIPPED: the Kotlin was not parsed, because ktlint is not on PATH.');
    skip();
  }
  expect(error, 'CI needs ktlint on PATH').toBeUndefined();
  expect(status, `${stdout}${stderr}`).toBe(0);
});

describe.each(MODULES)('$name', (module) => {
  const gradle = read(module.folder, 'android/build.gradle');
  const needs = captured(gradle, /project\(['"]:([\w-]+)/g);
  const visible = MODULES.filter(({ name }) => name === module.name || needs.includes(name));
  const kotlin = kotlinIn(module.main);
  const imports = kotlin.flatMap(({ code }) => importsIn(code));

  test('depends only on modules that exist', () => {
    expect(visible.map(({ name }) => name)).toEqual(expect.arrayContaining(needs));
  });

  test('has each class that its manifest and its module config name', () => {
    const manifest = parseXml(`${module.main}/AndroidManifest.xml`);
    const components = elements(manifest, 'activity', 'service', 'receiver', 'provider').map(nameOf);
    expect(missing([...components, ...module.classes], declarationsIn(module.main))).toEqual([]);
  });

  test('imports from our other modules only what its dependencies make public', () => {
    const ours = imports.filter((name) => name.startsWith('app.hitherly.'));
    const declared = visible.flatMap((other) => [...publicDeclarationsIn(other.main), `${namespaceOf(other)}.R`]);
    expect(missing(ours, declared)).toEqual([]);
  });

  test('imports only from libraries that are on its classpath', () => {
    const linked = captured(gradle, /implementation '([\w.-]+:[\w.-]+)/g);
    expect(imports.filter((name) => !isOnClasspath(name, linked))).toEqual([]);
  });

  test('imports only what the installed Expo and React Native make public', () => {
    const theirs = imports.filter((name) => /^(expo|com\.facebook)\./.test(name));
    expect(theirs.filter((name) => !isInstalled(name))).toEqual([]);
  });

  test('imports or declares each type that it names', () => {
    const declared = declarationsIn(module.main);
    expect(kotlin.flatMap(({ code }) => unknownTypesIn(code, declared))).toEqual([]);
  });

  test('imports all that it uses of our other modules', () => {
    const elsewhere = MODULES.filter((other) => other !== module).flatMap(({ main }) => publicDeclarationsIn(main));
    expect(kotlin.flatMap(({ code }) => unimportedIn(code, elsewhere))).toEqual([]);
  });

  test('logs nothing but fixed phrases', () => {
    const calls = kotlin.flatMap(({ code }) => code.match(/\b(Log\.\w+|println|printStackTrace)\(.*/g) ?? []);
    expect(calls.filter((call) => !/^Log\.\w\("Hitherly", "[\w ]+"\)$/.test(call))).toEqual([]);
  });

  test('makes no PendingIntent that another app could change', () => {
    const calls = kotlin.flatMap(({ code }) => code.match(/\bPendingIntent\.get\w+\(.*/g) ?? []);
    expect(calls.filter((call) => !call.includes('FLAG_IMMUTABLE'))).toEqual([]);
  });

  test('has each resource that its XML names', () => {
    const named = find(module.main, '**/*.xml').flatMap(resourcesNamedIn);
    const present = visible.flatMap(({ main }) => resourcesIn(main));
    expect(missing(named, present)).toEqual([]);
  });

  test('finds each resource that its Kotlin names in the R class that it names', () => {
    const named = kotlin
      .flatMap(({ pkg, code }) =>
        [...code.matchAll(/\b(?:([a-z.]+)\.)?R\.(\w+)\.(\w+)/g)].map(
          ([, owner = pkg, type, name]) => `${owner}:${type}/${name}`,
        ),
      )
      .filter((name) => !name.startsWith('android:'));
    const present = visible.flatMap((other) => resourcesIn(other.main).map((name) => `${namespaceOf(other)}:${name}`));
    expect(missing(named, present)).toEqual([]);
  });
});

test('each action of ours that Kotlin sends has a component that answers it', () => {
  const actions = (pattern) =>
    find(MOBILE, `modules/*/android/src/**/${pattern}`).flatMap((path) =>
      captured(read(path), /"(app\.hitherly\.action\.\w+)"/g),
    );
  expect(actions('*.kt')).not.toEqual([]);
  expect(missing(actions('*.kt'), actions('AndroidManifest.xml'))).toEqual([]);
});

test('the share target refuses a file at the same size as the core', () => {
  const [copies] = find(MOBILE, 'modules/inbox/**/OutgoingCopies.kt');
  expect(2 ** Number(captured(read(copies), /MAX_FILE_BYTES = 1L shl (\d+)/g)[0])).toBe(MAX_FILE_BYTES);
});

test("the tile and the notices show the app's mark", () => {
  const drawable = read(MOBILE, 'modules/presence/android/src/main/res/drawable/presence_mark.xml');
  expect(captured(drawable, /pathData="(.+?)"/g)).toEqual(captured(read(MOBILE, 'assets/mark.svg'), / d="(.+?)"/g));
});
