import * as Sentry from '@sentry/react-native';

/**
 * Keeps what locates a fault in the code. Error messages go too, since any of them may quote a
 * position, an address or what someone wrote.
 */
export function withoutPersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const exceptions = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  }));
  const { app, device, os } = event.contexts ?? {};
  return {
    ...event,
    exception: { values: exceptions },
    contexts: { app, os, device: { model: device?.model } },
    message: undefined,
    breadcrumbs: undefined,
    request: undefined,
    user: undefined,
    extra: undefined,
  };
}

export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Native crashes skip `beforeSend`, and their breadcrumbs would list request addresses.
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
    enableAutoPerformanceTracing: false,
    beforeSend: withoutPersonalData,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
