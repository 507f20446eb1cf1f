import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({
  onDiscard,
  onDismiss,
}: {
  onDiscard: () => void;
  onDismiss: () => void;
}) {
  return (
    <ConfirmDialog
      destructive
      title="Discard changes?"
      message="Your changes have not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onDismiss={onDismiss}
    />
  );
}
