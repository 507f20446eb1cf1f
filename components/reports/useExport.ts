import { isSameDay } from 'date-fns/isSameDay';
import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { createExport } from '../../contexts/store/exportThunks';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { selectRecords } from '../../contexts/store/selectors';
import type { Records } from '../../services/records/records';
import type { ExportFile, ExportProgress, ExportRequest } from '../../services/reports/exportFiles';
import { openShareSheet } from '../../services/sharing/sharedFiles';
import { useAsyncAction } from '../ui/useAsyncAction';

const INITIAL_PROGRESS: ExportProgress = { message: 'Getting ready', fraction: 0 };

interface Attempt {
  requestKey: string;
  records: Records;
  date: Date;
  file?: ExportFile;
}

/** Creates the file of `request` and opens the share sheet. */
export function useExport(request: ExportRequest) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const services = useServices();
  const { clock } = services;
  const records = useAppSelector(selectRecords);
  const { runAction, isPending, errorMessage } = useAsyncAction();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const requestKey = JSON.stringify(request);

  const shareFile = ({ uri, mimeType }: ExportFile) => openShareSheet(services, uri, mimeType);

  const exportAndShare = async () => {
    const newAttempt = { requestKey, records, date: clock.now() };
    setAttempt(newAttempt);
    setProgress(INITIAL_PROGRESS);
    const file = await dispatch(createExport(request, setProgress));
    setAttempt({ ...newAttempt, file });
    // On another screen the sheet would interrupt the user's work. The file waits here instead.
    if (navigation.isFocused()) await shareFile(file);
  };

  // After an edit or a change of options, the last file is no longer what the screen describes.
  const isSameRequest = attempt?.requestKey === requestKey;
  const file = isSameRequest && attempt.records === records ? attempt.file : undefined;

  const startExport = () => {
    // A file that failed to share may have left the cache, and one from yesterday has an old date.
    const isReusable = attempt && !errorMessage && isSameDay(attempt.date, clock.now());
    runAction(file && isReusable ? () => shareFile(file) : exportAndShare);
  };

  return {
    progress: isPending && !attempt?.file ? progress : null,
    isPending,
    errorMessage: isSameRequest ? errorMessage : null,
    file,
    startExport,
  };
}

export type ExportController = ReturnType<typeof useExport>;
