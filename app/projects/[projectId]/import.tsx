export { PullSheetImport as default } from '../../../components/import/PullSheetImport';
