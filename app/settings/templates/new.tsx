import { TemplateForm } from '../../../components/settings/TemplateForm';

export default function NewTemplateRoute() {
  return <TemplateForm />;
}
