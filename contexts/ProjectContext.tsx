import { createContext, useContext } from 'react';

import type { Project } from '../services/models/entities';

const ProjectContext = createContext<Project | null>(null);

export const ProjectProvider = ProjectContext.Provider;

/** Null outside `/projects/[projectId]`. */
export function useOptionalProject(): Project | null {
  return useContext(ProjectContext);
}

/** The project of the current `/projects/[projectId]` route. */
export function useProject(): Project {
  const project = useOptionalProject();
  if (!project) throw new Error('useProject requires a route under /projects/[projectId]');
  return project;
}
