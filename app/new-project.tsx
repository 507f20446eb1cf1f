import { router, useLocalSearchParams } from 'expo-router';

import { ProjectForm } from '../components/projects/ProjectForm';
import { useAppDispatch } from '../contexts/store/hooks';
import { createProject } from '../contexts/store/projectThunks';

export default function NewProjectRoute() {
  const dispatch = useAppDispatch();
  const { groupId = null } = useLocalSearchParams<{ groupId?: string }>();
  return (
    <ProjectForm
      title="New project"
      submitLabel="Create project"
      initialValues={{ name: '', client: null, groupId }}
      onSubmit={(values) => dispatch(createProject(values))}
      onSaved={({ project }) => router.replace(`/projects/${project.id}`)}
    />
  );
}
