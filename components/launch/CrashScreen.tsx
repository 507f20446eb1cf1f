import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppButton } from '../ui/AppButton';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Replaces the root layout, and with it the providers that `Screen` needs. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <KeyboardProvider>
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
    </KeyboardProvider>
  );
}
