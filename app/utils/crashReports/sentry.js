import { captureException, init, setTag } from '@sentry/react-native';
import { scrubEvent } from './scrub';

/** Errors only. Tracing, replay, logs and screenshots stay off by not being configured. */
export function startSentry(dsn) {
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold console lines, URLs and the labels of what was tapped. This option reaches the native SDKs too.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: scrubEvent,
  });
  return { captureException, setTag };
}
