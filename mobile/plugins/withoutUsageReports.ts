import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const TRANSPORT = 'com.google.android.datatransport.runtime';

interface Removal {
  $: { 'android:name': string; 'tools:node': 'remove' };
}

function removing<Entry extends { $: { 'android:name': string } }>(
  entries: Entry[] = [],
  ...names: string[]
): (Entry | Removal)[] {
  const removals = names.map((name): Removal => ({ $: { 'android:name': name, 'tools:node': 'remove' } }));
  return [...entries.filter(({ $ }) => !names.includes($['android:name'])), ...removals];
}

/**
 * expo-camera decodes QR codes with ML Kit, which reports its use to Google and has no switch for that. Without these
 * components its transport library knows no server to report to, and has no job that would upload.
 */
const withoutUsageReports: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = removing(
      application.service,
      `${TRANSPORT}.backends.TransportBackendDiscovery`,
      `${TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`,
    );
    application.receiver = removing(
      application.receiver,
      `${TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
    );
    // This one has Google Play download its own scanner screen, which the app never shows.
    application['meta-data'] = removing(application['meta-data'], 'com.google.mlkit.vision.DEPENDENCIES');
    return mod;
  });

export default withoutUsageReports;
