import { useEffect, useState, type ReactNode } from 'react';
import { Platform, Text } from 'react-native';

import { createDeviceServices } from '../services/device/createDeviceServices';
import type { Services } from '../services/device/types';
import { preparePreview } from './browser/preparePreview';
import { DATA_SETS } from './sampleData/dataSets';
import { seedEmptyStorage } from './seedEmptyStorage';

async function preparePhone(): Promise<Services> {
  const services = createDeviceServices();
  await seedEmptyStorage(services, DATA_SETS.sample);
  return services;
}

async function createAppElement(): Promise<ReactNode> {
  const services = await (Platform.OS === 'web' ? preparePreview() : preparePhone());
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- expo-router reads the URL as it loads, so `?data` has to be removed first.
  const { AppRoot }: typeof import('../AppRoot') = require('../AppRoot');
  return <AppRoot services={services} />;
}

export function DevRoot() {
  const [element, setElement] = useState<ReactNode>(null);

  useEffect(() => {
    createAppElement().then(setElement, (error: unknown) => {
      console.error(error);
      setElement(<Text>{String(error)}</Text>);
    });
  }, []);

  return element;
}
