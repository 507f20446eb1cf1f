import { useCallback, useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { useAppStore } from '../../contexts/store/hooks';
import type { ImportPlanner } from '../../contexts/store/importThunks';
import {
  planWorkbookCopy,
  type WorkbookCopyPlan,
} from '../../services/import/appWorkbook/planWorkbookCopy';
import {
  isExportOfProject,
  planWorkbookUpdate,
  type WorkbookUpdatePlan,
} from '../../services/import/appWorkbook/planWorkbookUpdate';
import type { DropSheet } from '../../services/import/appWorkbook/readDropSheets';
import { formatCount, formatList } from '../../services/text/format';
import { Notice } from '../ui/Notice';
import { PreviewList } from '../ui/PreviewList';
import { CountSummary } from '../ui/SummaryCard';
import { NewDropList, NewDropsSummary } from './NewDrops';
import { PreviewStep } from './PreviewStep';
import { SheetChoices } from './SheetChoices';
import { WarningList } from './WarningList';

interface WorkbookPreviewProps {
  sourceName: string;
  dropSheets: DropSheet[];
  onBack: () => void;
}

/** A workbook of the app updates the project that it came from, and is copied into any other. */
export function WorkbookPreview(props: WorkbookPreviewProps) {
  const store = useAppStore();
  const { id: projectId } = useProject();
  const [isUpdate] = useState(() =>
    isExportOfProject(store.getState().records, projectId, props.dropSheets),
  );
  return isUpdate ? <UpdatePreview {...props} /> : <CopyPreview {...props} />;
}

function UpdatePreview({ dropSheets, ...stepProps }: WorkbookPreviewProps) {
  const project = useProject();
  const planImport = useCallback<ImportPlanner<WorkbookUpdatePlan>>(
    (records, context) => planWorkbookUpdate(records, project.id, dropSheets, context),
    [project.id, dropSheets],
  );
  return (
    <PreviewStep
      {...stepProps}
      planImport={planImport}
      getConfirmLabel={({ changes }) => `Update ${formatCount(changes.length, 'drop')}`}
    >
      {({ changes, conflicts, rowCount, projectNames, warnings }) => (
        <>
          <CountSummary
            headline={{
              count: changes.length,
              singular: 'drop to update',
              plural: 'drops to update',
            }}
            figures={[
              { count: rowCount, singular: 'row read', plural: 'rows read' },
              { count: conflicts.length, singular: 'changed on both sides' },
            ]}
          />
          <Notice tone="primary">
            Only cells that were edited after the export are applied.
            {projectNames.some((name) => name !== project.name) &&
              ` The changes are in ${formatList(projectNames)}.`}
          </Notice>
          <PreviewList
            title={`${formatCount(conflicts.length, 'drop')} changed on this phone too`}
            description="The phone’s value is kept."
            icon="cellphone-check"
            color="attention"
            items={conflicts}
          />
          <WarningList warnings={warnings} />
          <PreviewList title="Changes" icon="pencil-outline" color="primary" items={changes} />
        </>
      )}
    </PreviewStep>
  );
}

function CopyPreview({ dropSheets, ...stepProps }: WorkbookPreviewProps) {
  const { id: projectId } = useProject();
  const [includedSheets, setIncludedSheets] = useState(dropSheets);
  const planImport = useCallback<ImportPlanner<WorkbookCopyPlan>>(
    (records, context) => planWorkbookCopy(records, projectId, includedSheets, context),
    [projectId, includedSheets],
  );
  const toggleSheet = (sheetIndex: number) =>
    setIncludedSheets(
      dropSheets.filter(
        (sheet, index) => includedSheets.includes(sheet) !== (index === sheetIndex),
      ),
    );
  return (
    <PreviewStep
      {...stepProps}
      planImport={planImport}
      getConfirmLabel={({ newRecords }) =>
        `Import ${formatCount(newRecords.dropItems.length, 'drop')}`
      }
    >
      {(plan) => (
        <>
          <NewDropsSummary {...plan} />
          <Notice tone="primary">
            This workbook is from another project. Its drops are copied with their stages and notes.
          </Notice>
          {plan.duplicateCount > 0 && (
            <Notice tone="attention" icon="content-duplicate">
              {formatCount(plan.duplicateCount, 'new drop')} will show the Duplicate badge: the same
              cable ID, IDF and type occur twice.
            </Notice>
          )}
          <SheetChoices
            sheets={dropSheets.map((sheet) => ({
              name: sheet.name,
              rowCount: sheet.rows.length,
              isIncluded: includedSheets.includes(sheet),
            }))}
            onToggle={toggleSheet}
          />
          <WarningList warnings={plan.warnings} />
          <NewDropList newRecords={plan.newRecords} />
        </>
      )}
    </PreviewStep>
  );
}
