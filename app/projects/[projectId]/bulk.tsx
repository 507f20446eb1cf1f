import { BulkCreateScreen } from '../../../components/bulk/BulkCreateScreen';
import { useRouteTemplate } from '../../../components/editor/useRouteTemplate';
import { NotFoundScreen } from '../../../components/ui/NotFoundScreen';

export default function BulkCreateRoute() {
  const { template, isMissing } = useRouteTemplate();
  return isMissing ? <NotFoundScreen noun="Template" /> : <BulkCreateScreen template={template} />;
}
