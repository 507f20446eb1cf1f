import type { ReactNode } from 'react';

import { getCableFieldPath } from '../../services/editor/validateDrop';
import { formatList } from '../../services/text/format';
import { SizeControl } from '../drops/SizeControl';
import { useMediaImport } from '../gallery/useMediaImport';
import { ArchivedBanner } from '../projects/ArchivedBanner';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { TaskProgress } from '../ui/TaskProgress';
import { TextField } from '../ui/TextField';
import { CableFields, getCableFieldLabel } from './CableFields';
import { ConflictNotices } from './ConflictNotices';
import { DropActions } from './DropActions';
import { PhotoSection } from './PhotoSection';
import { StatusCard } from './StatusCard';
import { TypeAndIdfFields } from './TypeAndIdfFields';
import type { DropForm } from './useDropForm';

const LOCATION_LABEL = 'Room or location';
const NOTES_LABEL = 'Notes';

/** Names the invalid fields beside Save, because they may be scrolled out of view. */
function summarizeFieldErrors({ values, fieldErrors }: DropForm): string | null {
  const labels = [
    ...values.cableIds.map(
      (_, index) => fieldErrors[getCableFieldPath(index)] && getCableFieldLabel(index),
    ),
    fieldErrors.location && LOCATION_LABEL,
    fieldErrors.notes && NOTES_LABEL,
  ].filter((label): label is string => !!label);
  return labels.length > 0 ? `Not saved. Check ${formatList(labels)}.` : null;
}

interface DropEditorProps {
  form: DropForm;
  header: ReactNode;
  saveButtons: ReactNode;
}

/** The fields that a new drop and a saved drop share. */
export function DropEditor({ form, header, saveButtons }: DropEditorProps) {
  const { values, setValues, fieldErrors, isReadOnly } = form;
  const mediaImport = useMediaImport();
  // Save waits for a photo that is being added, which a new drop would otherwise not link.
  const footer = mediaImport.progress ? (
    <TaskProgress {...mediaImport.progress} />
  ) : (
    <>
      <ErrorNotice message={form.errorMessage ?? summarizeFieldErrors(form)} />
      {saveButtons}
    </>
  );
  return (
    <Screen header={header} footer={!isReadOnly && footer}>
      <ArchivedBanner />
      {form.isRecovered && (
        <Notice tone="primary" icon="history">
          The app closed while the camera was open. This is where you left off.
        </Notice>
      )}
      <SizeControl value={values.cableIds.length} onChange={form.setSize} disabled={isReadOnly} />
      <CableFields form={form} />
      <ConflictNotices conflicts={form.conflicts} />
      <TypeAndIdfFields values={values} onChange={setValues} />
      <TextField
        label={LOCATION_LABEL}
        value={values.location}
        onChangeText={(location) => setValues({ location })}
        error={fieldErrors.location}
        disabled={isReadOnly}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <StatusCard form={form} />
      <TextField
        multiline
        label={NOTES_LABEL}
        value={values.notes}
        onChangeText={(notes) => setValues({ notes })}
        error={fieldErrors.notes}
        disabled={isReadOnly}
      />
      <PhotoSection form={form} mediaImport={mediaImport} />
      <DropActions form={form} />
      {mediaImport.overlay}
      {form.discardDialog}
    </Screen>
  );
}
