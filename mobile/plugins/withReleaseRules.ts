import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const APPLY = "apply from: new File(rootDir, '../plugins/release.gradle')";

/** Expo's template signs a release with the public debug key. release.gradle takes the key from the environment. */
const withReleaseRules: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(APPLY)) mod.modResults.contents += `\n${APPLY}\n`;
    return mod;
  });

export default withReleaseRules;
