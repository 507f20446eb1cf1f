import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppButton } from '../ui/AppButton';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Something went wrong"
        message="Everything you saved is still on this phone."
      >
        <AppButton label="Try again" onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
