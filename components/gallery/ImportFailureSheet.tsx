import { useState } from 'react';

import type { PickedFile } from '../../services/device/types';
import { formatCount } from '../../services/text/format';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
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

/** It asks before a stray tap can discard a photo that exists nowhere else. */
export function ImportFailureSheet({ failure, onRetry, onDismiss }: ImportFailureSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { messages, unsavedFiles, addedCount, totalCount } = failure;
  const canRetry = unsavedFiles.length > 0;
  const unsavedLabel = formatCount(unsavedFiles.length, 'image');

  return (
    <>
      <BottomSheet
        title={addedCount === 0 ? 'Nothing was added' : `Added ${addedCount} of ${totalCount}`}
        layout="form"
        onDismiss={canRetry ? () => setIsConfirming(true) : onDismiss}
      >
        {messages.map((message, index) => (
          <ErrorNotice key={index} message={message} />
        ))}
        {canRetry ? (
          <>
            <AppText color="onSurfaceVariant">
              {`Free some space, then try again to add ${unsavedLabel}.`}
            </AppText>
            <AppButton label="Try again" onPress={onRetry} />
            <AppButton variant="dangerText" label="Discard" onPress={onDismiss} />
          </>
        ) : (
          <AppButton label="OK" onPress={onDismiss} />
        )}
      </BottomSheet>
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={`Discard ${unsavedLabel}?`}
          message="A photo that you just took is not saved anywhere else."
          confirmLabel="Discard"
          onConfirm={onDismiss}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
