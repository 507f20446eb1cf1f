import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is focused, Android's back button calls `onBack` instead of closing it. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isActive = useIsFocused() && onBack !== undefined;
  // The latest subscription wins, so a new `onBack` must not subscribe again above an open sheet.
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isActive]);
}
