const anyOf = (words: string) => new RegExp(words.trim().replaceAll('.', '\\.').split(/\s+/).join('|'), 'gi');

/** Parts of the names of npm and Maven packages that do analytics, attribution, ads or crash reports. */
export const TRACKER_PACKAGES = anyOf(`
  amplitude analytics appcenter appsflyer braze bugsnag com.adjust com.facebook.android crashlytics datadog
  datatransport expo-insights expo-observe fbsdk firebase installreferrer instabug mixpanel mlkit newrelic onesignal
  play-services posthog react-native-adjust react-native-branch @segment sentry telemetry
`);

export const TRACKER_HOSTS = anyOf(`
  adjust.com amplitude.com app-measurement.com appcenter.ms appsflyer.com branch.io bugsnag.com crashlytics.com
  datadoghq doubleclick.net google-analytics.com googleapis.com googletagmanager.com graph.facebook.com i.expo.dev
  mixpanel.com newrelic.com posthog.com segment.com segment.io sentry.io u.expo.dev
`);
