import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { type Services, ServicesContext } from '@/platform/services';

const routes = require.context('./app', true, /\.tsx$/);

/** The whole app. Each entry point passes the services that it runs on. */
export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
