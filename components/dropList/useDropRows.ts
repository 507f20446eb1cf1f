import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { selectDropQuery } from '../../contexts/store/dropListSettings';
import { createDropRowsSelector } from '../../contexts/store/dropSelectors';
import { useAppSelector } from '../../contexts/store/hooks';

/**
 * The rows for the project's search, filters and sort. They keep their positions until one of
 * those changes or the user leaves the list. Opening a row's editor does not count as leaving.
 */
export function useDropRows() {
  const { id: projectId } = useProject();
  // Deferred, so that typing stays ahead of the rows in a large project.
  const query = useDeferredValue(useAppSelector((state) => selectDropQuery(state, projectId)));
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const keepsRows = useIsFocused() || isEditorOpen;
  useFocusEffect(useCallback(() => setIsEditorOpen(false), []));

  const selectRows = useMemo(
    () => createDropRowsSelector(projectId, query, keepsRows),
    [projectId, query, keepsRows],
  );
  const openEditor = useCallback(
    (dropId: string) => {
      setIsEditorOpen(true);
      router.navigate(`/projects/${projectId}/drop/${dropId}`);
    },
    [projectId],
  );
  return { rows: useAppSelector(selectRows), query, openEditor };
}
