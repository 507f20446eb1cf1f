import { configureStore, type Action, type ThunkAction } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import type { Services } from '../../services/device/types';
import { RecordRepository } from '../../services/storage/RecordRepository';
import { rootReducer, type RootState } from './reducers';

export interface ThunkExtra {
  services: Services;
  repository: RecordRepository;
  commitLock: Mutex;
}

export type AppThunk<Result = void> = ThunkAction<Promise<Result>, RootState, ThunkExtra, Action>;

export function createStore(services: Services) {
  const extraArgument: ThunkExtra = {
    services,
    repository: new RecordRepository(services.storage),
    commitLock: new Mutex(),
  };
  return configureStore({
    reducer: rootReducer,
    // The two development checks traverse all records on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
