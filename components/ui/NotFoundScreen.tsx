import { AppButton } from './AppButton';
import { EmptyState } from './EmptyState';
import { navigateBack } from './navigation';
import { Screen } from './Screen';

/** `noun` starts the headline: "Project not found". */
export function NotFoundScreen({ noun }: { noun: string }) {
  return (
    <Screen>
      <EmptyState
        icon="map-marker-question-outline"
        tone="neutral"
        title={`${noun} not found`}
        message="It may have been deleted, or the link is out of date."
      >
        <AppButton label="Go back" onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}
