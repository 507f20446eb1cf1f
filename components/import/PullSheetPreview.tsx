import { useCallback, useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import type { ImportPlanner } from '../../contexts/store/importThunks';
import {
  DEFAULT_PULL_SHEET_CHOICES,
  planPullSheet,
  type PullSheetChoices,
  type PullSheetPlan,
} from '../../services/import/pullSheet/planPullSheet';
import type { PullSheet } from '../../services/import/pullSheet/readPullSheet';
import { formatCount, formatNumber } from '../../services/text/format';
import { ChoiceRow } from '../ui/ChoiceRow';
import { PreviewList } from '../ui/PreviewList';
import { SwitchRow } from '../ui/SwitchRow';
import { NewDropList, NewDropsSummary } from './NewDrops';
import { PreviewStep } from './PreviewStep';
import { WarningList } from './WarningList';

interface PullSheetPreviewProps {
  sourceName: string;
  pullSheet: PullSheet;
  onBack: () => void;
}

function getConfirmLabel({ newRecords, updatedDropCount }: PullSheetPlan): string {
  const newCount = newRecords.dropItems.length;
  if (newCount === 0) return `Update ${formatCount(updatedDropCount, 'drop')}`;
  const label = `Import ${formatCount(newCount, 'drop')}`;
  return updatedDropCount > 0 ? `${label}, update ${formatNumber(updatedDropCount)}` : label;
}

export function PullSheetPreview({ pullSheet, ...stepProps }: PullSheetPreviewProps) {
  const { id: projectId } = useProject();
  const [choices, setChoices] = useState(DEFAULT_PULL_SHEET_CHOICES);
  const changeChoices = (changes: Partial<PullSheetChoices>) =>
    setChoices({ ...choices, ...changes });
  const planImport = useCallback<ImportPlanner<PullSheetPlan>>(
    (records, context) => planPullSheet(records, projectId, pullSheet, choices, context),
    [projectId, pullSheet, choices],
  );

  return (
    <PreviewStep
      {...stepProps}
      planImport={planImport}
      getConfirmLabel={getConfirmLabel}
      describeOpenQuestion={({ elsewhereCables }) =>
        elsewhereCables.length > 0 && choices.elsewhereAnswer === null
          ? 'Choose: the same drops, or new ones?'
          : null
      }
    >
      {(plan) => (
        <>
          <NewDropsSummary {...plan} />
          <PreviewList
            title={`${formatCount(plan.elsewhereCables.length, 'cable ID exists', 'cable IDs exist')} under another IDF or type`}
            icon="help-circle-outline"
            color="attention"
            items={plan.elsewhereCables}
          >
            <ChoiceRow
              role="radio"
              title="The same drops"
              description="They keep their IDF, type and progress"
              checked={choices.elsewhereAnswer === 'same'}
              onPress={() => changeChoices({ elsewhereAnswer: 'same' })}
            />
            <ChoiceRow
              role="radio"
              title="New drops"
              description="They are added beside the others"
              checked={choices.elsewhereAnswer === 'new'}
              onPress={() => changeChoices({ elsewhereAnswer: 'new' })}
            />
          </PreviewList>
          <WarningList warnings={plan.warnings} />
          <PreviewList
            title={formatCount(plan.locationChanges.length, 'changed location')}
            icon="map-marker-outline"
            items={plan.locationChanges}
          >
            <SwitchRow
              title="Use the sheet’s locations"
              value={choices.appliesLocations}
              onChange={(appliesLocations) => changeChoices({ appliesLocations })}
            />
          </PreviewList>
          <PreviewList
            title={`${formatCount(plan.progressChanges.length, 'drop has', 'drops have')} more marks or notes in the sheet`}
            icon="playlist-check"
            items={plan.progressChanges}
          >
            <SwitchRow
              title="Add these marks and notes"
              value={choices.appliesProgress}
              onChange={(appliesProgress) => changeChoices({ appliesProgress })}
            />
          </PreviewList>
          <NewDropList newRecords={plan.newRecords} />
          <PreviewList
            title={`${formatCount(plan.missingDrops.length, 'drop is', 'drops are')} not in this sheet`}
            description="Nothing is deleted."
            icon="playlist-remove"
            items={plan.missingDrops}
          />
        </>
      )}
    </PreviewStep>
  );
}
