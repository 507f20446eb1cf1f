import { useCallback, useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import type { UndoEntry } from '../../contexts/store/actions';
import { setDropFlag } from '../../contexts/store/dropThunks';
import { useAppSelector, useAppStore } from '../../contexts/store/hooks';
import { collectIds } from '../../services/drops/selection';
import type { Drop } from '../../services/models/entities';
import { showErrorToast } from '../ui/toast';

interface Prompt {
  drops: readonly Drop[];
  undoEntry: UndoEntry | null;
}

/** `flaggedDrops` are the drops that were just flagged, for as long as that can be undone. */
export function useAttentionPrompt() {
  const store = useAppStore();
  const { id: projectId } = useProject();
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const flaggedDrops = useAppSelector(({ undoEntry }) =>
    undoEntry && undoEntry === prompt?.undoEntry ? prompt.drops : null,
  );

  const setAttention = useCallback(
    (drops: readonly Drop[], isOn: boolean) => {
      return store
        .dispatch(setDropFlag(projectId, collectIds(drops), 'attention', isOn))
        .then(() => setPrompt(isOn ? { drops, undoEntry: store.getState().undoEntry } : null))
        .catch(showErrorToast);
    },
    [store, projectId],
  );
  return { flaggedDrops, setAttention, dismissPrompt: () => setPrompt(null) };
}
