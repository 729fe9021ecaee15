import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './project';
import { publicDeclarationsIn } from './symbols';

/** The SDK, the language, and expo-modules-core with the libraries that it passes on. Ours are checked apart. */
const ON_EVERY_CLASSPATH =
  /^(android|javax?|org\.json|kotlin|kotlinx\.coroutines|expo\.modules\.kotlin|androidx\.(core|annotation)|app\.hitherly)\./;

const PACKAGES_OF = {
  'androidx.camera:camera-core': /^androidx\.camera\.core\./,
  'androidx.camera:camera-lifecycle': /^androidx\.camera\.lifecycle\./,
  'androidx.camera:camera-view': /^androidx\.camera\.view\./,
  'androidx.lifecycle:lifecycle-livedata-ktx': /^androidx\.lifecycle\./,
  'com.facebook.react:react-android': /^com\.facebook\.react\./,
  'com.google.zxing:core': /^com\.google\.zxing\./,
  'com.squareup.okhttp3:okhttp': /^(okhttp3|okio)\./,
};

/** Whether a module that links these Maven libraries can import a name. */
export const isOnClasspath = (name: string, linked: string[]) =>
  [ON_EVERY_CLASSPATH, ...linked.flatMap((library) => PACKAGES_OF[library] ?? [])].some((one) => one.test(name));

/** Whether the source that npm installs with Expo or React Native declares a name, and in public. */
export function isInstalled(name: string) {
  const library = name.startsWith('expo.') ? 'expo-modules-core/android' : 'react-native/ReactAndroid';
  const folder = join(ROOT, 'node_modules', library, 'src/main/java', ...name.split('.').slice(0, -1));
  return existsSync(join(folder, `${name.split('.').at(-1)}.java`)) || publicDeclarationsIn(folder).includes(name);
}
