import { TestResultsImport } from '../../../components/import/TestResultsImport';

export default function ImportResultsRoute() {
  return <TestResultsImport />;
}
