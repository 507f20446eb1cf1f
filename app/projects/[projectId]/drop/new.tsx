import { NewDropScreen } from '../../../../components/editor/NewDropScreen';
import { useRouteTemplate } from '../../../../components/editor/useRouteTemplate';
import { NotFoundScreen } from '../../../../components/ui/NotFoundScreen';

export default function NewDropRoute() {
  const { template, isMissing } = useRouteTemplate();
  return isMissing ? <NotFoundScreen noun="Template" /> : <NewDropScreen template={template} />;
}
