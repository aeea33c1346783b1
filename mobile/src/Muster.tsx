import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

const routes = require.context('../app', true, /\.tsx$/);

export function Muster({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
