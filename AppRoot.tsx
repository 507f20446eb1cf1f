import { ExpoRoot } from 'expo-router';

import { ServicesProvider } from './contexts/ServicesContext';
import type { Services } from './services/device/types';

const routes = require.context('./app');

export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesProvider value={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
