import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { commitImport, type ImportPlanner } from '../../contexts/store/importThunks';
import { selectRecords } from '../../contexts/store/selectors';
import type { ImportPlan } from '../../services/import/importPlan';
import { getUserMessage } from '../../services/models/errors';
import { isEmptyChangeSet } from '../../services/records/changeSet';
import type { Records } from '../../services/records/records';
import { waitForRender } from '../../services/tasks/waitForRender';
import { AppButton } from '../ui/AppButton';
import { EmptyState } from '../ui/EmptyState';
import { ErrorNotice, Notice } from '../ui/Notice';
import { useAsyncAction } from '../ui/useAsyncAction';
import { StepScreen } from './StepScreen';

interface PreviewStepProps<Plan extends ImportPlan> {
  sourceName: string;
  /** Keep it memoized: the preview plans again when it changes. */
  planImport: ImportPlanner<Plan>;
  /** What the user must still answer before the import, or null. */
  describeOpenQuestion?: (plan: Plan) => string | null;
  getConfirmLabel: (plan: Plan) => string;
  onBack: () => void;
  children: (plan: Plan) => ReactNode;
}

/** The IDs of a preview are never stored, so a counter spares the device's random source. */
function previewImport<Plan extends ImportPlan>(
  planImport: ImportPlanner<Plan>,
  records: Records,
  now: Date,
): { plan?: Plan; refusalMessage?: string } {
  let idCount = 0;
  try {
    const context = { now: now.toISOString(), generateId: () => `preview${++idCount}` };
    return { plan: planImport(records, context) };
  } catch (error) {
    return { refusalMessage: getUserMessage(error) };
  }
}

export function PreviewStep<Plan extends ImportPlan>({
  sourceName,
  planImport,
  describeOpenQuestion,
  getConfirmLabel,
  onBack,
  children: renderPlan,
}: PreviewStepProps<Plan>) {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { id: projectId } = useProject();
  // Fixed, so that the preview does not turn into "nothing to import" while the screen closes.
  const [records] = useState(useAppSelector(selectRecords));
  const { runAction, isPending, errorMessage } = useAsyncAction();
  const { plan, refusalMessage = '' } = useMemo(
    () => previewImport(planImport, records, clock.now()),
    [planImport, records, clock],
  );

  const showDropList = () => router.dismissTo(`/projects/${projectId}/drops`);
  const confirmImport = () =>
    runAction(async () => {
      await waitForRender();
      await dispatch(commitImport(projectId, planImport));
      showDropList();
    });

  function renderFooter() {
    if (!plan) return <AppButton variant="outlined" label="Go back" onPress={onBack} />;
    const openQuestion = describeOpenQuestion?.(plan);
    if (!openQuestion && isEmptyChangeSet(plan.changeSet)) {
      return (
        <>
          <Notice tone="neutral">Nothing to import: no drop would change.</Notice>
          <AppButton label="Done" onPress={showDropList} />
        </>
      );
    }
    return (
      <>
        {!!openQuestion && <Notice tone="attention">{openQuestion}</Notice>}
        <ErrorNotice message={errorMessage} />
        <AppButton
          label={openQuestion ? 'Import' : getConfirmLabel(plan)}
          busy={isPending}
          disabled={!!openQuestion}
          onPress={confirmImport}
        />
      </>
    );
  }

  return (
    <StepScreen title="Preview" subtitle={sourceName} onBack={onBack} footer={renderFooter()}>
      {plan ? (
        renderPlan(plan)
      ) : (
        <EmptyState
          icon="file-alert-outline"
          tone="error"
          title="Can’t import this file"
          message={refusalMessage}
        />
      )}
    </StepScreen>
  );
}
