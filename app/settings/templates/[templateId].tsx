import { useLocalSearchParams } from 'expo-router';

import { TemplateForm } from '../../../components/settings/TemplateForm';
import { NotFoundScreen } from '../../../components/ui/NotFoundScreen';
import { useLastDefined } from '../../../components/ui/useLastDefined';
import { useAppSelector } from '../../../contexts/store/hooks';
import { selectTemplates } from '../../../contexts/store/selectors';
import { findById } from '../../../services/records/records';

export default function EditTemplateRoute() {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  const template = useLastDefined(findById(useAppSelector(selectTemplates), templateId));
  return template ? <TemplateForm template={template} /> : <NotFoundScreen noun="Template" />;
}
