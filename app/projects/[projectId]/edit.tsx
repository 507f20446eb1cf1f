import { ProjectForm } from '../../../components/projects/ProjectForm';
import { navigateBack } from '../../../components/ui/navigation';
import { useProject } from '../../../contexts/ProjectContext';
import { useAppDispatch } from '../../../contexts/store/hooks';
import { updateProject } from '../../../contexts/store/projectThunks';

export default function EditProjectRoute() {
  const dispatch = useAppDispatch();
  const project = useProject();
  return (
    <ProjectForm
      title="Edit project"
      submitLabel="Save"
      initialValues={project}
      onSubmit={(values) => dispatch(updateProject(project.id, values))}
      onSaved={navigateBack}
    />
  );
}
