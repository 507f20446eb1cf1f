import { useRef, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { readPickedFile } from '../../services/import/reading/readPickedFile';
import { readSheets, readTextSheets } from '../../services/import/reading/readSheets';
import type { Sheet } from '../../services/import/sheet';
import { getUserMessage } from '../../services/models/errors';
import { waitForRender } from '../../services/tasks/waitForRender';

export interface ImportSource<Content> {
  name: string;
  content: Content;
}

export interface ReadingProgress {
  label: string;
  fraction: number;
}

/** Shows the step, and resolves to false when the user has cancelled. */
type StepStarter = (progress: ReadingProgress) => Promise<boolean>;

/** Reads a picked file or pasted rows in steps, and passes the sheets to `analyzeSheets`. */
export function useImportSource<Content>(analyzeSheets: (sheets: Sheet[]) => Content) {
  const { documentPicker, fileSystem } = useServices();
  const currentTaskRef = useRef<object | null>(null);
  const [source, setSource] = useState<ImportSource<Content> | null>(null);
  const [progress, setProgress] = useState<ReadingProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function cancelReading(): void {
    currentTaskRef.current = null;
    setProgress(null);
  }

  async function runTask(load: (startStep: StepStarter) => Promise<ImportSource<Sheet[]> | null>) {
    if (currentTaskRef.current) return;
    const task = (currentTaskRef.current = {});
    const isCurrent = () => currentTaskRef.current === task;
    const startStep: StepStarter = async (nextProgress) => {
      if (isCurrent()) setProgress(nextProgress);
      await waitForRender();
      return isCurrent();
    };
    setErrorMessage(null);
    try {
      const file = await load(startStep);
      if (file && (await startStep({ label: 'Finding the columns', fraction: 0.8 }))) {
        setSource({ name: file.name, content: analyzeSheets(file.content) });
      }
    } catch (error) {
      if (isCurrent()) setErrorMessage(getUserMessage(error));
    }
    if (isCurrent()) cancelReading();
  }

  const pickFile = () =>
    void runTask(async (startStep) => {
      const file = await documentPicker.pickFile();
      if (!file) return null;
      await startStep({ label: `Opening ${file.name}`, fraction: 0.1 });
      const bytes = await readPickedFile(fileSystem, file);
      if (!(await startStep({ label: `Reading ${file.name}`, fraction: 0.3 }))) return null;
      return { name: file.name, content: await readSheets(bytes) };
    });

  const readPastedText = (text: string) =>
    void runTask(async () => ({ name: 'Pasted rows', content: readTextSheets(text) }));

  return {
    source,
    progress,
    errorMessage,
    pickFile,
    readPastedText,
    cancelReading,
    clearSource: () => setSource(null),
    clearError: () => setErrorMessage(null),
  };
}
