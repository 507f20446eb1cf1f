import { useLocalSearchParams } from 'expo-router';

import { EditDropScreen } from '../../../../components/editor/EditDropScreen';
import { NotFoundScreen } from '../../../../components/ui/NotFoundScreen';
import { useLastDefined } from '../../../../components/ui/useLastDefined';
import { useProject } from '../../../../contexts/ProjectContext';
import { useAppSelector } from '../../../../contexts/store/hooks';
import { selectDrop } from '../../../../contexts/store/selectors';

export default function EditDropRoute() {
  const { dropId } = useLocalSearchParams<{ dropId: string }>();
  const { id: projectId } = useProject();
  const drop = useLastDefined(useAppSelector((state) => selectDrop(state, projectId, dropId)));
  return drop ? <EditDropScreen key={drop.id} drop={drop} /> : <NotFoundScreen noun="Drop" />;
}
