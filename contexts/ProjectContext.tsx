import { createContext, useContext } from 'react';

import type { Project } from '../services/models/entities';

const ProjectContext = createContext<Project | null>(null);

export const ProjectProvider = ProjectContext.Provider;

/** The project of the current `/projects/[projectId]` route. */
export function useProject(): Project {
  const project = useContext(ProjectContext);
  if (!project) throw new Error('useProject requires a route under /projects/[projectId]');
  return project;
}
