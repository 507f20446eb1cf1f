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
  const {
    filters,
    sort,
    searchText: typedText,
  } = useAppSelector((state) => selectDropQuery(state, projectId));
  // Deferred, so that rendering the rows does not delay typing.
  const searchText = useDeferredValue(typedText);
  const query = useMemo(() => ({ searchText, filters, sort }), [searchText, filters, sort]);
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
