import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';

import { useAppSelector } from '../../contexts/store/hooks';
import { useAutomaticSnapshots } from '../../contexts/useAutomaticSnapshots';
import { RecoveryScreen } from './RecoveryScreen';

void SplashScreen.preventAutoHideAsync();

const FONT_FILES = {
  IBMPlexSans_400Regular,
  IBMPlexSans_500Medium,
  IBMPlexSans_600SemiBold,
  IBMPlexSans_700Bold,
  IBMPlexMono_600SemiBold,
  ...MaterialCommunityIcons.font,
};

/** Keeps the splash screen up until records and fonts are loaded. */
export function LaunchGate({ children }: PropsWithChildren) {
  const loadStatus = useAppSelector((state) => state.loadStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isLoaded = loadStatus !== 'loading' && (areFontsLoaded || fontError !== null);
  useAutomaticSnapshots();

  useEffect(() => {
    if (isLoaded) SplashScreen.hide();
  }, [isLoaded]);

  if (!isLoaded) return null;
  return loadStatus === 'ready' ? children : <RecoveryScreen status={loadStatus} />;
}
