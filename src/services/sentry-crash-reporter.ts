import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '@/services/crash-reporter';
import { scrubCrashEvent } from '@/services/scrub-crash-event';

/** Starts Sentry, which from then on also reports uncaught errors and native crashes. */
export function createSentryCrashReporter(dsn: string): CrashReporter {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record request URLs, and those hold search text and coordinates. The limit also
    // applies to native crash reports, which bypass `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: scrubCrashEvent,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
