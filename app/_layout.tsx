import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { LaunchGate } from '../components/launch/LaunchGate';
import { RootNavigator } from '../components/launch/RootNavigator';
import { LibraryThemeProvider } from '../components/ui/LibraryThemeProvider';
import { ToastHost } from '../components/ui/toast';
import { StoreProvider } from '../contexts/StoreContext';
import { ThemeProvider } from '../contexts/ThemeContext';

export { CrashScreen as ErrorBoundary } from '../components/launch/CrashScreen';

export const unstable_settings = { anchor: 'index' };

export default function RootLayout() {
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <StoreProvider>
          <ThemeProvider>
            <LibraryThemeProvider>
              <LaunchGate>
                <RootNavigator />
              </LaunchGate>
            </LibraryThemeProvider>
            <ToastHost />
          </ThemeProvider>
        </StoreProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
