export { TestResultsImport as default } from '../../../components/import/TestResultsImport';
