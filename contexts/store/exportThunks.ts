import { Mutex } from 'async-mutex';

import {
  createExportFile,
  type ExportFile,
  type ExportProgress,
  type ExportRequest,
} from '../../services/reports/exportFiles';
import type { AppThunk } from './createStore';

/** Two print jobs at once hang on Android, and an export outlives the screen that started it. */
const exportLock = new Mutex();

/** Waits for any running export, then exports the current records. */
export function createExport(
  request: ExportRequest,
  onProgress?: (progress: ExportProgress) => void,
): AppThunk<ExportFile> {
  return (_dispatch, getState, { services }) =>
    exportLock.runExclusive(() =>
      createExportFile(services, getState().records, request, onProgress),
    );
}
