import { useEffect, useState, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';

import { useServices } from './ServicesContext';
import { createStore } from './store/createStore';
import { loadStorage } from './store/loadStorage';

export function StoreProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    void store.dispatch(loadStorage());
  }, [store]);

  return <Provider store={store}>{children}</Provider>;
}
