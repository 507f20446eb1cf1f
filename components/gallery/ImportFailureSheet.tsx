import type { PickedFile } from '../../services/device/types';
import { formatCount } from '../../services/text/format';
import { AppButton } from '../ui/AppButton';
import { BottomSheet } from '../ui/BottomSheet';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ErrorNotice } from '../ui/Notice';

export interface ImportFailure {
  messages: readonly string[];
  /** The files from the first failed write on. They can be added once there is space. */
  unsavedFiles: readonly PickedFile[];
  addedCount: number;
  totalCount: number;
}

interface ImportFailureSheetProps {
  failure: ImportFailure;
  onRetry: () => void;
  onDismiss: () => void;
}

export function ImportFailureSheet({ failure, onRetry, onDismiss }: ImportFailureSheetProps) {
  const { messages, unsavedFiles, addedCount, totalCount } = failure;
  const title = addedCount === 0 ? 'Nothing was added' : `Added ${addedCount} of ${totalCount}`;
  const notices = messages.map((message, index) => <ErrorNotice key={index} message={message} />);

  if (unsavedFiles.length > 0) {
    return (
      <ConfirmDialog
        title={title}
        message={`Free some space, then try again to add ${formatCount(unsavedFiles.length, 'image')}.`}
        confirmLabel="Try again"
        cancelLabel="Discard"
        onConfirm={onRetry}
        onDismiss={onDismiss}
      >
        {notices}
      </ConfirmDialog>
    );
  }
  return (
    <BottomSheet title={title} layout="form" onDismiss={onDismiss}>
      {notices}
      <AppButton label="OK" onPress={onDismiss} />
    </BottomSheet>
  );
}
