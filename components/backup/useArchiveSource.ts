import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { Archive } from '../../services/backup/archive';
import { openArchive } from '../../services/backup/openArchive';
import { openSnapshot } from '../../services/backup/openSnapshot';
import { removeFiles } from '../../services/files/fileAccess';
import { useTask } from '../ui/useTask';

/** Opens a picked file or a snapshot, and holds it until `closeArchive` or the screen closes. */
export function useArchiveSource() {
  const { documentPicker, fileSystem } = useServices();
  const task = useTask();
  const [source, setSource] = useState<{ archive: Archive; pickedUri?: string } | null>(null);
  const pickedUri = source?.pickedUri;

  useEffect(() => {
    if (!pickedUri) return undefined;
    // The picker's copy can be as large as all the media on the phone.
    return () => void removeFiles(fileSystem, [pickedUri]);
  }, [fileSystem, pickedUri]);

  function pickArchive(): void {
    task.runTask(async (observer) => {
      const file = await documentPicker.pickFile();
      if (!file) return;
      try {
        const archive = await openArchive(fileSystem, file.uri, observer);
        setSource({ archive, pickedUri: file.uri });
      } catch (error) {
        await removeFiles(fileSystem, [file.uri]);
        throw error;
      }
    });
  }

  function selectSnapshot(name: string): void {
    task.runTask(async (observer) =>
      setSource({ archive: await openSnapshot(fileSystem, name, observer) }),
    );
  }

  const closeArchive = () => setSource(null);
  return { archive: source?.archive, task, pickArchive, selectSnapshot, closeArchive };
}
