import { useLocalSearchParams } from 'expo-router';

import { MediaViewer } from '../../../../components/viewer/MediaViewer';

export default function MediaRoute() {
  const { mediaId, dropId, kind } = useLocalSearchParams<{
    mediaId: string;
    dropId?: string;
    kind?: string;
  }>();
  return <MediaViewer mediaId={mediaId} scope={{ dropId, kind }} />;
}
