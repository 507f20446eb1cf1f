import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { selectDropQuery } from '../../contexts/store/dropListSettings';
import { createDropRowsSelector } from '../../contexts/store/dropSelectors';
import { useAppSelector } from '../../contexts/store/hooks';
import type { Drop } from '../../services/models/entities';
import { useDelayedValue } from '../ui/useDelayedValue';
import { useLastDefined } from '../ui/useLastDefined';

const NO_ROWS: readonly Drop[] = [];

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
  const searchText = useDelayedValue(typedText);
  const query = useMemo(() => ({ searchText, filters, sort }), [searchText, filters, sort]);
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const isFocused = useIsFocused();
  const keepsRows = isFocused || isEditorOpen;
  useFocusEffect(useCallback(() => setIsEditorOpen(false), []));

  const selectRows = useMemo(
    () => (keepsRows ? createDropRowsSelector(projectId, query) : null),
    [projectId, query, keepsRows],
  );
  // A list behind another screen is not sorted again after each change made there.
  const rows = useLastDefined(
    useAppSelector((state) => (isFocused ? selectRows?.(state) : undefined)),
  );

  const openEditor = useCallback(
    (dropId: string) => {
      setIsEditorOpen(true);
      router.navigate(`/projects/${projectId}/drop/${dropId}`);
    },
    [projectId],
  );
  return { rows: rows ?? NO_ROWS, query, openEditor };
}
