import { captureException, init, setUser, type ErrorEvent } from '@sentry/react-native';

import type { CrashReporter } from '../dependencies';

/**
 * The engine writes these errors' messages from identifiers in the code. Any other message can
 * quote user data: a failed SQL statement, for example, lists its parameters.
 */
const ENGINE_ERROR_TYPES = ['ReferenceError', 'TypeError'];

const disabledReporter: CrashReporter = {
  reportError: () => undefined,
  setUserId: () => undefined,
};

/** Starts Sentry, which then also reports uncaught errors. Without `dsn`, nothing is started. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return disabledReporter;
  }
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold URLs with coordinates, and the native ones bypass `beforeBreadcrumb`.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: scrubEvent,
  });
  return {
    reportError: (error) => void captureException(error),
    setUserId: (id) => setUser(id === null ? null : { id }),
  };
}

/** Keeps the stack traces, the app version, the phone's model and system, and the user id. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { device, os } = event.contexts ?? {};
  const exceptions = event.exception?.values?.map((exception) =>
    ENGINE_ERROR_TYPES.includes(exception.type ?? '')
      ? exception
      : { ...exception, value: '[redacted]' },
  );

  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    sdk: event.sdk,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    debug_meta: event.debug_meta,
    exception: { values: exceptions },
    user: { id: event.user?.id },
    contexts: { device: { model: device?.model }, os: { name: os?.name, version: os?.version } },
  };
}
