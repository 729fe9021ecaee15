import { spawnSync } from 'node:child_process';
import { describe, expect, test } from 'vitest';
import { captured, find, kotlinIn, MOBILE, MODULES, read, ROOT } from './project';
import { declarationsIn, resourcesIn, resourcesNamedIn } from './symbols';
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
  const needs = captured(read(module.folder, 'android/build.gradle'), /project\(['"]:([\w-]+)/g);
  const visible = MODULES.filter(({ name }) => name === module.name || needs.includes(name));
  const kotlin = kotlinIn(module.main);

  test('depends only on modules that exist', () => {
    expect(visible.map(({ name }) => name)).toEqual(expect.arrayContaining(needs));
  });

  test('has each class that its manifest and its module config name', () => {
    const manifest = parseXml(`${module.main}/AndroidManifest.xml`);
    const components = elements(manifest, 'activity', 'service', 'receiver', 'provider').map(nameOf);
    const { android } = JSON.parse(read(module.folder, 'expo-module.config.json'));
    expect(missing([...components, ...android.modules], declarationsIn(module.main))).toEqual([]);
  });

  test('imports from our other modules only what its dependencies declare', () => {
    const imports = kotlin.flatMap(({ code }) => captured(code, /^import (app\.hitherly\.\w+\.\w+)/gm));
    const declared = visible.flatMap((other) => [...declarationsIn(other.main), `${namespaceOf(other)}.R`]);
    expect(missing(imports, declared)).toEqual([]);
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

test("the tile and the notices show the app's mark", () => {
  const drawable = read(MOBILE, 'modules/presence/android/src/main/res/drawable/presence_mark.xml');
  expect(captured(drawable, /pathData="(.+?)"/g)).toEqual(captured(read(MOBILE, 'assets/mark.svg'), / d="(.+?)"/g));
});
