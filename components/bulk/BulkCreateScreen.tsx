import { useProject } from '../../contexts/ProjectContext';
import type { BulkBatch } from '../../services/bulk/bulkBatch';
import type { Numbering } from '../../services/bulk/bulkRange';
import type { Template } from '../../services/models/entities';
import { formatCount, formatNumber } from '../../services/text/format';
import { InitialStagesField } from '../drops/InitialStagesField';
import { SizeControl } from '../drops/SizeControl';
import { TypeAndIdfFields } from '../editor/TypeAndIdfFields';
import { ArchivedBanner } from '../projects/ArchivedBanner';
import { AppButton } from '../ui/AppButton';
import { navigateBack } from '../ui/navigation';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { BatchSummary } from './BatchSummary';
import { ConflictCard } from './ConflictCard';
import { RangeFields } from './RangeFields';
import { ShortDropNotice } from './ShortDropNotice';
import { TemplateButton } from './TemplateButton';
import { useBulkForm } from './useBulkForm';

const NUMBERING_OPTIONS: { value: Numbering; label: string }[] = [
  { value: 'consecutive', label: 'Numbers 1, 2, 3' },
  { value: 'lettered', label: 'Letters 1A, 1B' },
];

function getCreateLabel(batch: BulkBatch | null): string {
  if (!batch) return 'Create drops';
  const freeCount = batch.freeGroups.length;
  if (freeCount === 0) return 'Every drop conflicts';
  return batch.conflicts.length > 0
    ? `Skip conflicting, create ${formatNumber(freeCount)}`
    : `Create ${formatCount(freeCount, 'drop')}`;
}

export function BulkCreateScreen({ template }: { template?: Template }) {
  const { name: projectName, archived: isReadOnly } = useProject();
  const form = useBulkForm(template);
  const { input, batch, changeInput } = form;

  const conflicts = batch?.conflicts ?? [];

  const applyTemplate = ({ size, dropTypeId, defaultFlags }: Template) =>
    changeInput({ size, dropTypeId, stageFlags: defaultFlags });

  return (
    <Screen
      header={
        <ScreenHeader navigation="close" title="Bulk create" subtitle={projectName}>
          {!isReadOnly && <TemplateButton onSelect={applyTemplate} />}
        </ScreenHeader>
      }
      footer={
        <>
          <ErrorNotice message={form.errorMessage} />
          <AppButton
            label={getCreateLabel(batch)}
            busy={form.isSubmitted}
            disabled={isReadOnly || batch?.freeGroups.length === 0}
            onPress={form.createDrops}
          />
          {conflicts.length > 0 && (
            <AppButton
              variant="text"
              label="Cancel"
              disabled={form.isSubmitted}
              onPress={navigateBack}
            />
          )}
        </>
      }
    >
      <ArchivedBanner />
      <RangeFields
        range={input}
        errors={form.errors}
        onChange={changeInput}
        disabled={isReadOnly}
      />
      <ErrorNotice message={Object.values(form.errors).join('\n')} />
      <SizeControl
        value={input.size}
        onChange={(size) => changeInput({ size })}
        disabled={isReadOnly}
      />
      <SegmentedControl
        label="Numbering"
        options={NUMBERING_OPTIONS}
        value={input.numbering}
        onChange={(numbering) => changeInput({ numbering })}
        disabled={isReadOnly}
      />
      <TypeAndIdfFields values={input} onChange={changeInput} />
      <BatchSummary batch={batch} />
      {batch && <ShortDropNotice batch={batch} size={input.size} />}
      {conflicts.length > 0 && <ConflictCard conflicts={conflicts} idfId={input.idfId} />}
      <InitialStagesField
        value={input.stageFlags}
        onChange={(stageFlags) => changeInput({ stageFlags })}
        disabled={isReadOnly}
      />
      {form.discardDialog}
    </Screen>
  );
}
