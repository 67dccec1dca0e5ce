export interface CrashReporter {
  reportError(error: unknown): void;
}

/** The implementation for development and for a build without a Sentry DSN. */
export const disabledCrashReporter: CrashReporter = {
  reportError: () => undefined,
};
