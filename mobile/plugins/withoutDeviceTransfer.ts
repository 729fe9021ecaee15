import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * From Android 12, `allowBackup: false` no longer stops the copy to a new phone. The data would arrive there without
 * the Keystore keys that open it. The rules are a resource of modules/storage.
 */
const withoutDeviceTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/storage_extraction_rules';
    return mod;
  });

export default withoutDeviceTransfer;
