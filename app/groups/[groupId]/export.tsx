import { useLocalSearchParams } from 'expo-router';

import { GroupExportScreen } from '../../../components/reports/GroupExportScreen';
import { NotFoundScreen } from '../../../components/ui/NotFoundScreen';
import { useLastDefined } from '../../../components/ui/useLastDefined';
import { useAppSelector } from '../../../contexts/store/hooks';
import { selectGroup } from '../../../contexts/store/selectors';

export default function GroupExportRoute() {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const group = useLastDefined(useAppSelector((state) => selectGroup(state, groupId)));
  return group ? <GroupExportScreen group={group} /> : <NotFoundScreen noun="Group" />;
}
