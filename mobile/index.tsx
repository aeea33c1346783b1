import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { startCrashReports } from '@/device/crashReports';
import { nativeDevice } from '@/device/nativeDevice';
import { defineWarningTask } from '@/modules/warnings/backgroundTask';
import { Muster } from '@/Muster';
import { createServices } from '@/services/services';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);

const services = createServices(nativeDevice);
// As the bundle loads, since the system may start the app for this task alone.
defineWarningTask(services);

function Root(): ReactElement {
  return <Muster services={services} />;
}

registerRootComponent(Root);
