import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { captured, find, kotlinIn, MOBILE, read, ROOT } from './project';

const ourKotlin = kotlinIn(join(MOBILE, 'modules'));
const worklets = find(join(ROOT, 'node_modules/react-native-worklets/android/src'), '**/WorkletsModule.kt');

describe('with no screen in front, nothing wakes on every frame of the display', () => {
  test('no headless task is held, for which React Native would check its timers', () => {
    expect(ourKotlin.filter(({ code }) => code.includes('HeadlessJsTask')).map(({ path }) => path)).toEqual([]);
  });

  test('react-native-worklets hears that a screen was left, which it did not before 0.10.4', () => {
    expect(worklets).not.toEqual([]);
    expect(worklets.filter((path) => !read(path).includes('addLifecycleEventListener(this)'))).toEqual([]);
  });

  test('the entry pauses react-native-worklets, under the name that it registers', () => {
    const registered = worklets.flatMap((path) => captured(read(path), /const val NAME = "(\w+)"/g));
    const paused = ourKotlin.flatMap(({ code }) => captured(code, /getNativeModule\("(\w+)"\)/g));
    expect(paused).toEqual([...new Set(registered)]);
    expect(read(MOBILE, 'index.tsx')).toMatch(/^power\.pauseFrameLoop\(\);/m);
  });
});
