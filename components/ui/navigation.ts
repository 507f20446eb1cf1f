import { router } from 'expo-router';

export const STACK_OPTIONS = {
  headerShown: false,
  // From iOS 26 a drag anywhere goes back, in each enclosing stack too. It would compete with
  // panning a plan and with a thumb that slips on a stage button. The edge swipe remains.
  fullScreenGestureEnabled: false,
};

/** Goes Home when a deep link left no screen to return to. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
