import { useState, type ReactElement } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import type { Sheet } from '../../services/import/sheet';
import { ArchivedBanner } from '../projects/ArchivedBanner';
import { AppButton } from '../ui/AppButton';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TaskProgress } from '../ui/TaskProgress';
import { TextField } from '../ui/TextField';
import { ExampleTable } from './ExampleTable';
import { StepScreen } from './StepScreen';
import { useImportSource, type ImportSource } from './useImportSource';

/** More pasted rows scroll inside the field, which would otherwise grow by thousands of lines. */
const MAX_VISIBLE_LINE_COUNT = 8;

export interface ImportIntroduction {
  title: string;
  icon: IconName;
  headline: string;
  message: string;
  /** The header row, then a few rows. */
  exampleRows: string[][];
}

interface ImportFlowProps<Content> {
  introduction: ImportIntroduction;
  analyzeSheets: (sheets: Sheet[]) => Content;
  renderSteps: (source: ImportSource<Content>, onBack: () => void) => ReactElement;
}

/** The first step of each import: choosing a file or pasting rows. */
export function ImportFlow<Content>({
  introduction,
  analyzeSheets,
  renderSteps,
}: ImportFlowProps<Content>) {
  const project = useProject();
  const reader = useImportSource(analyzeSheets);
  const [isPasting, setIsPasting] = useState(false);
  const [pastedText, setPastedText] = useState('');

  function setPasting(nextIsPasting: boolean): void {
    reader.clearError();
    setIsPasting(nextIsPasting);
  }

  if (reader.source) return renderSteps(reader.source, reader.clearSource);

  if (isPasting) {
    return (
      <StepScreen
        title="Paste rows"
        subtitle={project.name}
        onBack={() => setPasting(false)}
        footer={
          <>
            <ErrorNotice message={reader.errorMessage} />
            <AppButton
              label="Continue"
              busy={reader.progress !== null}
              disabled={pastedText.trim() === ''}
              onPress={() => reader.readPastedText(pastedText)}
            />
          </>
        }
      >
        <TextField
          multiline
          numberOfLines={MAX_VISIBLE_LINE_COUNT}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          label="Rows"
          placeholder="Copy the rows with their header from a spreadsheet, and paste them here"
          value={pastedText}
          onChangeText={setPastedText}
        />
      </StepScreen>
    );
  }

  const footer = reader.progress ? (
    <>
      <TaskProgress {...reader.progress} />
      <AppButton variant="text" label="Cancel" onPress={reader.cancelReading} />
    </>
  ) : (
    <>
      <AppButton
        icon="folder-open-outline"
        label={reader.errorMessage ? 'Choose another file' : 'Choose a file'}
        disabled={project.archived}
        onPress={reader.pickFile}
      />
      <AppButton
        variant="text"
        label="Paste rows"
        disabled={project.archived}
        onPress={() => setPasting(true)}
      />
    </>
  );
  return (
    <Screen
      header={
        <ScreenHeader navigation="close" title={introduction.title} subtitle={project.name} />
      }
      footer={footer}
      footerVariant="plain"
    >
      <ArchivedBanner />
      {reader.errorMessage ? (
        <EmptyState
          icon="file-alert-outline"
          tone="error"
          title="Can’t import this file"
          message={reader.errorMessage}
        />
      ) : (
        <EmptyState
          icon={introduction.icon}
          title={introduction.headline}
          message={introduction.message}
        >
          <ExampleTable rows={introduction.exampleRows} />
        </EmptyState>
      )}
    </Screen>
  );
}
