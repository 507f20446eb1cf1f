import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { clearOldSharedFiles } from '../../services/sharing/sharedFiles';
import { useCameraRecovery } from '../editor/useCameraRecovery';
import { STACK_OPTIONS } from '../ui/navigation';

/** Mounts once per launch, after the records are loaded. */
export function RootNavigator() {
  const services = useServices();
  useCameraRecovery();

  useEffect(() => {
    void clearOldSharedFiles(services);
  }, [services]);

  return <Stack screenOptions={STACK_OPTIONS} />;
}
