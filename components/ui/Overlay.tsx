import { createContext, useContext, useEffect, useReducer, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProjectProvider, useOptionalProject } from '../../contexts/ProjectContext';

const OverlayCountContext = createContext<(change: 1 | -1) => void>(() => undefined);

/** Hides `children` from screen readers while an `Overlay` covers them. */
export function OverlayBackground({ children }: PropsWithChildren) {
  const [overlayCount, changeOverlayCount] = useReducer(
    (count: number, change: 1 | -1) => count + change,
    0,
  );
  const isCovered = overlayCount > 0;
  return (
    <OverlayCountContext value={changeOverlayCount}>
      <View
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.background}
      >
        {children}
      </View>
    </OverlayCountContext>
  );
}

/**
 * Renders a sheet or a dialog above the navigator, where the back gesture of iOS cannot close the
 * screen beneath it. A portal drops context, so this provides the current project again.
 */
export function Overlay({ children }: PropsWithChildren) {
  const project = useOptionalProject();
  const changeOverlayCount = useContext(OverlayCountContext);

  useEffect(() => {
    Keyboard.dismiss();
    changeOverlayCount(1);
    return () => changeOverlayCount(-1);
  }, [changeOverlayCount]);

  return (
    <Portal>
      <ProjectProvider value={project}>{children}</ProjectProvider>
    </Portal>
  );
}

/**
 * The safe area's size in dp. On iOS, Paper's modal surface is two nested views that split its
 * style, so `flex`, `maxWidth` and percentages on it or on its child do not work.
 */
export function useOverlayBounds() {
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return { width: width - left - right, height: height - top - bottom };
}

const styles = StyleSheet.create({ background: { flex: 1 } });
