import { useState } from 'react';

import { TEST_RESULT_ROLES } from '../../services/import/columns/columnRoles';
import type { Table } from '../../services/import/columns/table';
import {
  detectResultTables,
  readTestResults,
  REQUIRED_RESULT_ROLES,
  type TestResults,
} from '../../services/import/testResults/readTestResults';
import { ColumnsStep } from './ColumnsStep';
import { ImportFlow, type ImportIntroduction } from './ImportFlow';
import { TestResultsPreview } from './TestResultsPreview';

const INTRODUCTION: ImportIntroduction = {
  title: 'Import test results',
  icon: 'gauge',
  headline: 'Mark drops from test results',
  message:
    'Use the certifier’s CSV or XLSX summary. Drops that pass become Tested, and failures are flagged.',
  exampleRows: [
    ['Cable ID', 'Summary', 'Date'],
    ['214A', 'PASS', '1/25/27'],
    ['214B', 'FAIL', '1/25/27'],
  ],
};

interface TestResultsStepsProps {
  sourceName: string;
  defaultTables: Table[];
  onBack: () => void;
}

function TestResultsSteps({ sourceName, defaultTables, onBack }: TestResultsStepsProps) {
  const [tables, setTables] = useState(defaultTables);
  const [results, setResults] = useState<TestResults | null>(null);

  if (results) {
    return (
      <TestResultsPreview
        sourceName={sourceName}
        results={results}
        onBack={() => setResults(null)}
      />
    );
  }
  return (
    <ColumnsStep
      sourceName={sourceName}
      tables={tables}
      roles={TEST_RESULT_ROLES}
      requiredRoles={REQUIRED_RESULT_ROLES}
      onChange={setTables}
      onContinue={() => setResults(readTestResults(tables))}
      onBack={onBack}
    />
  );
}

export function TestResultsImport() {
  return (
    <ImportFlow
      introduction={INTRODUCTION}
      analyzeSheets={detectResultTables}
      renderSteps={({ name, content }, onBack) => (
        <TestResultsSteps sourceName={name} defaultTables={content} onBack={onBack} />
      )}
    />
  );
}
