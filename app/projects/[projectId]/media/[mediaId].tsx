import { Stack, useLocalSearchParams } from 'expo-router';

import { MediaViewer } from '../../../../components/viewer/MediaViewer';

/** From iOS 26 a drag anywhere on a screen goes back, which would compete with panning. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function MediaRoute() {
  const { mediaId, dropId, kind } = useLocalSearchParams<{
    mediaId: string;
    dropId?: string;
    kind?: string;
  }>();
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <MediaViewer mediaId={mediaId} scope={{ dropId, kind }} />
    </>
  );
}
