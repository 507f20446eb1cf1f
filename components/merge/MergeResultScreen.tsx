import type { PropsWithChildren } from 'react';

import { AppButton } from '../ui/AppButton';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

interface MergeResultScreenProps {
  projectName: string | undefined;
  onClose: () => void;
  primaryAction: { label: string; onPress: () => void; busy?: boolean };
  onNextFile?: () => void;
  errorMessage?: string | null;
}

/** The frame of the states that end a merge: merged, nothing new and refused. */
export function MergeResultScreen({
  projectName,
  onClose,
  primaryAction,
  onNextFile,
  errorMessage = null,
  children,
}: PropsWithChildren<MergeResultScreenProps>) {
  return (
    <Screen
      header={
        <ScreenHeader
          navigation="close"
          title="Merge"
          subtitle={projectName}
          onNavigate={onClose}
        />
      }
      footerVariant="plain"
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <AppButton {...primaryAction} />
          {onNextFile && (
            <AppButton variant="text" label="Merge another file" onPress={onNextFile} />
          )}
        </>
      }
    >
      {children}
    </Screen>
  );
}
