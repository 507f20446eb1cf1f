import { createStore } from '../../contexts/store/createStore';
import { loadStorage } from '../../contexts/store/loadStorage';
import type { Records } from '../../services/records/records';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { readStoredRecords, writeStoredRecords } from './storedRecords';

export interface LaunchOptions {
  /** Written to storage before the launch. */
  records?: Records;
  /** Replaces some fakes. Pass the services of an earlier launch to launch again on its data. */
  services?: Partial<FakeServices>;
}

export async function prepareServices(options: LaunchOptions): Promise<FakeServices> {
  const services = createFakeServices(options.services);
  if (options.records) await writeStoredRecords(services.storage, options.records);
  return services;
}

/** The real store after its launch, on fake services. */
export async function createTestStore(options: LaunchOptions = {}) {
  const services = await prepareServices(options);
  const store = createStore(services);
  await store.dispatch(loadStorage());
  return { store, services, readStoredRecords: () => readStoredRecords(services.storage) };
}
