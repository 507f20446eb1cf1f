import { PullSheetImport } from '../../../components/import/PullSheetImport';

export default function ImportRoute() {
  return <PullSheetImport />;
}
