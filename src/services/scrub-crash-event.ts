import type { ErrorEvent } from '@sentry/react-native';

/**
 * Copies only the fields that cannot hold the user's text. Error messages are left out because
 * they can quote it, as a JSON parse error does; the error type and stack trace locate the fault.
 */
export function scrubCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: {
      values: event.exception?.values?.map((exception) => ({
        type: exception.type,
        mechanism: exception.mechanism,
        stacktrace: exception.stacktrace,
      })),
    },
  };
}
