import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectMediaItem } from '../../contexts/store/mediaSelectors';
import { isPlanKind } from '../../services/media/mediaKinds';
import type { MediaItem } from '../../services/models/entities';
import { PlanViewer } from '../plans/PlanViewer';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { useLastDefined } from '../ui/useLastDefined';
import { PhotoViewer } from './PhotoViewer';
import { useMediaActions } from './useMediaActions';
import { usePager, type ViewerScope } from './usePager';

export function MediaViewer({ mediaId, scope }: { mediaId: string; scope: ViewerScope }) {
  const projectId = useProject().id;
  const item = useLastDefined(
    useAppSelector((state) => selectMediaItem(state, projectId, mediaId)),
  );
  return item ? <ItemViewer item={item} scope={scope} /> : <NotFoundScreen noun="Image" />;
}

function ItemViewer({ item, scope }: { item: MediaItem; scope: ViewerScope }) {
  const pager = usePager(item, scope);
  const actions = useMediaActions(item);
  return (
    <>
      {isPlanKind(item.kind) ? (
        <PlanViewer
          key={item.id}
          plan={item}
          initialDropId={scope.dropId}
          pager={pager}
          actions={actions}
        />
      ) : (
        <PhotoViewer photo={item} pager={pager} actions={actions} />
      )}
      {actions.overlay}
    </>
  );
}
