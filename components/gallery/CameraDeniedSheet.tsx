import { useServices } from '../../contexts/ServicesContext';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { showErrorToast } from '../ui/toast';

interface CameraDeniedSheetProps {
  onPickImages: () => void;
  onPickFile: () => void;
  /** Also called before each action. */
  onDismiss: () => void;
}

export function CameraDeniedSheet({ onPickImages, onPickFile, onDismiss }: CameraDeniedSheetProps) {
  const { imagePicker } = useServices();

  const buildPressHandler = (action: () => void) => () => {
    onDismiss();
    action();
  };

  return (
    <BottomSheet title="Camera access is off" layout="form" onDismiss={onDismiss}>
      <AppText color="onSurfaceVariant">
        Allow the camera in your phone’s settings to take photos here. You can still add an image
        that you already have.
      </AppText>
      <AppButton
        icon="cog-outline"
        label="Open settings"
        onPress={buildPressHandler(
          () => void imagePicker.openSystemSettings().catch(showErrorToast),
        )}
      />
      <AppButton
        compact
        variant="outlined"
        icon="image-multiple-outline"
        label="Choose from library"
        onPress={buildPressHandler(onPickImages)}
      />
      <AppButton
        compact
        variant="outlined"
        icon="folder-outline"
        label="Choose a file"
        onPress={buildPressHandler(onPickFile)}
      />
    </BottomSheet>
  );
}
