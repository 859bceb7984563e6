import { captureException, init, setTag } from '@sentry/react-native';
import { scrubEvent } from './scrub';

/** JavaScript's errors only. Tracing, replay, logs and screenshots stay off by not being configured. */
export function startSentry(dsn) {
  init({
    dsn,
    // The native SDKs send their crashes themselves, past `beforeSend`, with pieces of memory in them.
    enableNative: false,
    sendDefaultPii: false,
    // Breadcrumbs hold console lines, URLs and the labels of what was tapped.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: scrubEvent,
  });
  return { captureException, setTag };
}
