import { useCallback, useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import type { ImportPlanner } from '../../contexts/store/importThunks';
import { selectIdfSections } from '../../contexts/store/selectors';
import type { ResultScope } from '../../services/import/testResults/matchTests';
import {
  planTestResults,
  type TestResultsPlan,
} from '../../services/import/testResults/planTestResults';
import type { TestResults } from '../../services/import/testResults/readTestResults';
import { formatCount } from '../../services/text/format';
import { ListCard } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { PreviewList } from '../ui/PreviewList';
import { SectionHeader } from '../ui/SectionHeader';
import { CountSummary } from '../ui/SummaryCard';
import { PreviewStep } from './PreviewStep';
import { WarningList } from './WarningList';

interface ScopeQuestionProps {
  idfIds: ReadonlySet<string | null>;
  scope: ResultScope | null;
  onChange: (scope: ResultScope) => void;
}

function ScopeQuestion({ idfIds, scope, onChange }: ScopeQuestionProps) {
  const { id: projectId } = useProject();
  const sections = useAppSelector((state) => selectIdfSections(state, projectId));
  return (
    <>
      <SectionHeader title="Which IDF is this file for?" />
      <ListCard>
        {sections
          .filter(({ id }) => idfIds.has(id))
          .map(({ id, name }) => (
            <ChoiceRow
              key={id}
              role="radio"
              title={name}
              checked={scope !== 'project' && scope?.idfId === id}
              onPress={() => onChange({ idfId: id })}
            />
          ))}
        <ChoiceRow
          role="radio"
          title="More than one"
          description="IDs that several IDFs have are left out"
          checked={scope === 'project'}
          onPress={() => onChange('project')}
        />
      </ListCard>
    </>
  );
}

function Outcomes({ plan }: { plan: TestResultsPlan }) {
  return (
    <>
      <CountSummary
        headline={{
          count: plan.passedDrops.length,
          singular: 'drop becomes Tested',
          plural: 'drops become Tested',
        }}
        figures={[
          { count: plan.failedDrops.length, singular: 'failed' },
          { count: plan.partlyTestedDrops.length, singular: 'partly tested' },
          { count: plan.unchangedDropCount, singular: 'up to date' },
        ]}
      />
      <PreviewList
        title={`${formatCount(plan.failedDrops.length, 'drop')} failed`}
        description="Each gets the attention flag and a note."
        icon="flag"
        color="attention"
        items={plan.failedDrops}
      />
      <PreviewList
        title={formatCount(
          plan.ambiguousCables.length,
          'ID matches several drops',
          'IDs match several drops',
        )}
        description="These results are not applied."
        icon="content-duplicate"
        color="error"
        items={plan.ambiguousCables}
      />
      <PreviewList
        title={formatCount(plan.unmatchedCables.length, 'unmatched ID')}
        icon="help-circle-outline"
        items={plan.unmatchedCables}
      />
      <PreviewList
        title={formatCount(plan.partlyTestedDrops.length, 'partly tested drop')}
        description="A drop becomes Tested when all its cables pass."
        icon="circle-half-full"
        items={plan.partlyTestedDrops}
      />
      <PreviewList
        title={`${formatCount(plan.retestedCables.length, 'cable')} with a pass and a failure`}
        icon="repeat"
        items={plan.retestedCables}
      />
      <PreviewList
        title={formatCount(plan.outdatedFailures.length, 'older failure')}
        description="From before the drop was marked Tested."
        icon="history"
        items={plan.outdatedFailures}
      />
      <WarningList warnings={plan.warnings} />
      <PreviewList title="Passed" icon="check-bold" color="success" items={plan.passedDrops} />
    </>
  );
}

interface TestResultsPreviewProps {
  sourceName: string;
  results: TestResults;
  onBack: () => void;
}

export function TestResultsPreview({ results, ...stepProps }: TestResultsPreviewProps) {
  const { id: projectId } = useProject();
  const [scope, setScope] = useState<ResultScope | null>(null);
  const planImport = useCallback<ImportPlanner<TestResultsPlan>>(
    (records, context) => planTestResults(records, projectId, results, scope, context),
    [projectId, results, scope],
  );
  const needsScope = (plan: TestResultsPlan) => plan.sharedIdfIds.size > 0 && scope === null;

  return (
    <PreviewStep
      {...stepProps}
      planImport={planImport}
      getConfirmLabel={({ passedDrops, failedDrops }) =>
        `Update ${formatCount(passedDrops.length + failedDrops.length, 'drop')}`
      }
      describeOpenQuestion={(plan) =>
        needsScope(plan) ? 'Several IDFs have these IDs. Choose one.' : null
      }
    >
      {(plan) => (
        <>
          {plan.sharedIdfIds.size > 0 && (
            <ScopeQuestion idfIds={plan.sharedIdfIds} scope={scope} onChange={setScope} />
          )}
          {!needsScope(plan) && <Outcomes plan={plan} />}
        </>
      )}
    </PreviewStep>
  );
}
