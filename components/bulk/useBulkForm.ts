import { useMemo, useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { createBulkDrops, revealDrops } from '../../contexts/store/bulkThunks';
import { useAppDispatch, useAppStore } from '../../contexts/store/hooks';
import type { BulkInput } from '../../services/bulk/bulkBatch';
import { getInitialBulkInput } from '../../services/bulk/bulkDefaults';
import { previewBulkBatch, type BulkPreview } from '../../services/bulk/bulkPreview';
import type { Template } from '../../services/models/entities';
import { getProjectContents } from '../../services/records/records';
import { returnToDropList, useDropSubmission } from '../editor/useDropSubmission';
import { useScopeDrops } from '../editor/useScopeDrops';

function omitBlankFields(errors: BulkPreview['errors'], input: BulkInput): BulkPreview['errors'] {
  const blankFields = (['start', 'end'] as const).filter((name) => input[name].trim() === '');
  return Object.fromEntries(
    Object.entries(errors).filter(([name]) => !blankFields.some((field) => field === name)),
  );
}

export function useBulkForm(template?: Template) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { id: projectId } = useProject();
  const [initialInput] = useState(() =>
    getInitialBulkInput(getProjectContents(store.getState().records, projectId), template),
  );
  const [input, setInput] = useState(initialInput);
  const [showsBlankErrors, setShowsBlankErrors] = useState(false);
  const submission = useDropSubmission(JSON.stringify(input) !== JSON.stringify(initialInput));

  const { drops } = submission;
  const scopeDrops = useScopeDrops(drops, input);
  const { batch, errors } = useMemo(
    () => previewBulkBatch(input, scopeDrops, drops.length),
    [input, scopeDrops, drops.length],
  );

  function changeInput(values: Partial<BulkInput>) {
    setInput((currentInput) => ({ ...currentInput, ...values }));
    submission.clearError();
  }

  function createDrops() {
    if (!batch) return setShowsBlankErrors(true);
    const skipsConflicts = batch.conflicts.length > 0;
    submission.submitForm(
      async () => {
        const created = await dispatch(createBulkDrops(projectId, input, { skipsConflicts }));
        await dispatch(revealDrops(projectId, created.drops));
      },
      () => returnToDropList(projectId),
    );
  }

  return {
    ...submission,
    input,
    batch,
    // A number that is not typed yet is no error until the user confirms.
    errors: showsBlankErrors ? errors : omitBlankFields(errors, input),
    changeInput,
    createDrops,
  };
}
