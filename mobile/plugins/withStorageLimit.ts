import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** AsyncStorage refuses every write once its database holds 6 MB, which a long History passes. */
const withStorageLimit: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    mod.modResults = updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', String(megabytes));
    return mod;
  });

export default withStorageLimit;
