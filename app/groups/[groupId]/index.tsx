import { useLocalSearchParams } from 'expo-router';

import { GroupScreen } from '../../../components/groups/GroupScreen';
import { NotFoundScreen } from '../../../components/ui/NotFoundScreen';
import { useLastDefined } from '../../../components/ui/useLastDefined';
import { useAppSelector } from '../../../contexts/store/hooks';
import { selectGroup } from '../../../contexts/store/selectors';

export default function GroupRoute() {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const group = useLastDefined(useAppSelector((state) => selectGroup(state, groupId)));
  return group ? <GroupScreen group={group} /> : <NotFoundScreen noun="Group" />;
}
