import { useAppSelector } from '../../contexts/store/hooks';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function RecoveryScreen() {
  const isNewer = useAppSelector((state) => state.loadStatus === 'newer');
  return (
    <Screen>
      {isNewer ? (
        <EmptyState
          icon="update"
          tone="attention"
          title="Update the app"
          message="Your projects were saved by a newer version. Nothing has been changed."
        />
      ) : (
        <EmptyState
          icon="database-alert-outline"
          tone="attention"
          title="Your projects could not be read"
          message="Nothing has been changed. Close the app fully, then open it again."
        />
      )}
    </Screen>
  );
}
