import { join } from 'node:path';
import ts from 'typescript';
import { describe, expect, test } from 'vitest';
import { find, kotlinIn, MOBILE, read, ROOT } from './project';

const RESOLUTION = { moduleResolution: ts.ModuleResolutionKind.Bundler, paths: { '@/*': [join(MOBILE, '*')] } };

/** The packages that loading a file of ours loads at once, itself or through our other files. */
function packagesLoadedBy(entry) {
  const files = new Set([entry]);
  const packages = new Set();
  for (const file of files) {
    const { statements } = ts.createSourceFile(file, read(file), ts.ScriptTarget.Latest);
    for (const { moduleSpecifier, importClause, isTypeOnly } of statements) {
      if (!moduleSpecifier || isTypeOnly || importClause?.isTypeOnly) continue;
      const path = ts.resolveModuleName(moduleSpecifier.text, file, RESOLUTION, ts.sys).resolvedModule
        ?.resolvedFileName;
      if (path && !path.includes('/node_modules/')) files.add(path);
      else packages.add(moduleSpecifier.text);
    }
  }
  return [...packages];
}

describe('with no screen in front, nothing wakes on every frame of the display', () => {
  test('no headless task is held, for which React Native would check its timers', () => {
    const holders = kotlinIn(join(MOBILE, 'modules')).filter(({ code }) => code.includes('HeadlessJsTask'));
    expect(holders.map(({ path }) => path)).toEqual([]);
  });

  test("a start with no screen loads nothing that starts Reanimated's loop", () => {
    const animating = (entry) =>
      packagesLoadedBy(join(MOBILE, entry)).filter((name) =>
        /reanimated|worklets|gesture-handler|keyboard-controller|@react-navigation/.test(name),
      );
    expect(animating('App.tsx')).toContain('react-native-reanimated');
    expect(animating('index.tsx')).toEqual([]);
  });

  test('react-native-worklets hears that the screen was left, which it did not before 0.10.4', () => {
    const variants = find(join(ROOT, 'node_modules/react-native-worklets/android/src'), '**/WorkletsModule.kt');
    expect(variants).not.toEqual([]);
    expect(variants.filter((path) => !read(path).includes('addLifecycleEventListener(this)'))).toEqual([]);
  });
});
