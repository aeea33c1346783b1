import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { startCrashReports } from '@/device/crashReports';
import { nativeDevice } from '@/device/nativeDevice';
import { Muster } from '@/Muster';
import { createServices } from '@/services/services';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);

const services = createServices(nativeDevice);

function Root(): ReactElement {
  return <Muster services={services} />;
}

registerRootComponent(Root);
