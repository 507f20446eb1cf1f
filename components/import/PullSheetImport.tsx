import { useState } from 'react';

import { readDropSheets } from '../../services/import/appWorkbook/readDropSheets';
import { PULL_SHEET_ROLES } from '../../services/import/columns/columnRoles';
import {
  getDefaultPullSheetOptions,
  type PullSheetOptions,
} from '../../services/import/pullSheet/pullSheetOptions';
import { readPullSheet, type PullSheet } from '../../services/import/pullSheet/readPullSheet';
import type { Sheet } from '../../services/import/sheet';
import { ColumnsStep } from './ColumnsStep';
import { ImportFlow, type ImportIntroduction } from './ImportFlow';
import { PullSheetPreview } from './PullSheetPreview';
import { RowOptions } from './RowOptions';
import { WorkbookPreview } from './WorkbookPreview';

const INTRODUCTION: ImportIntroduction = {
  title: 'Import a pull sheet',
  icon: 'file-table-outline',
  headline: 'Add drops from a sheet',
  message:
    'Use the engineer’s XLSX or CSV file, a revision of it, or a workbook from this app with the office’s edits.',
  exampleRows: [
    ['Cable ID', 'IDF', 'Room'],
    ['214A', 'IDF-2', '214'],
    ['214B', 'IDF-2', '214'],
  ],
};

function analyzeSheets(sheets: Sheet[]) {
  const dropSheets = readDropSheets(sheets);
  return dropSheets.length > 0 ? { dropSheets } : { options: getDefaultPullSheetOptions(sheets) };
}

interface PullSheetStepsProps {
  sourceName: string;
  defaultOptions: PullSheetOptions;
  onBack: () => void;
}

function PullSheetSteps({ sourceName, defaultOptions, onBack }: PullSheetStepsProps) {
  const [options, setOptions] = useState(defaultOptions);
  const [pullSheet, setPullSheet] = useState<PullSheet | null>(null);
  const changeOptions = (changes: Partial<PullSheetOptions>) =>
    setOptions({ ...options, ...changes });

  if (pullSheet) {
    return (
      <PullSheetPreview
        sourceName={sourceName}
        pullSheet={pullSheet}
        onBack={() => setPullSheet(null)}
      />
    );
  }
  return (
    <ColumnsStep
      sourceName={sourceName}
      tables={options.tables}
      roles={PULL_SHEET_ROLES}
      requiredRoles={['cableId']}
      onChange={(tables) => changeOptions({ tables })}
      onContinue={() => setPullSheet(readPullSheet(options))}
      onBack={onBack}
    >
      <RowOptions options={options} onChange={changeOptions} />
    </ColumnsStep>
  );
}

export function PullSheetImport() {
  return (
    <ImportFlow
      introduction={INTRODUCTION}
      analyzeSheets={analyzeSheets}
      renderSteps={({ name, content }, onBack) =>
        content.dropSheets ? (
          <WorkbookPreview sourceName={name} dropSheets={content.dropSheets} onBack={onBack} />
        ) : (
          <PullSheetSteps sourceName={name} defaultOptions={content.options} onBack={onBack} />
        )
      }
    />
  );
}
