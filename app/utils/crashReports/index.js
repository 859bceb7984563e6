import Constants from 'expo-constants';

/** Resolves to the Sentry SDK. Null in a build without a DSN, which never loads it. */
let loading = null;

function withSentry(use) {
  // The app carries on when its crash reporter does not.
  loading?.then(use).catch(() => {});
}

export function startCrashReports() {
  const dsn = Constants.expoConfig?.extra?.sentryDsn;
  if (!dsn || loading) return;
  loading = import('./sentry').then(({ startSentry }) => startSentry(dsn));
  loading.catch(() => {});
}

export function setCrashMosque(mosqueId) {
  withSentry((sentry) => sentry.setTag('mosqueId', mosqueId ?? undefined));
}

export function reportError(error) {
  withSentry((sentry) => sentry.captureException(error));
}
