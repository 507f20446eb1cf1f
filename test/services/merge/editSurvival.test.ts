import fc from 'fast-check';

import { listChangedFields } from '../../../services/records/fieldVersions';
import { getProjectContents } from '../../../services/records/records';
import { TEST_CREATED_AT, TEST_PROJECT_ID } from '../../support/builders';
import { CREW_RECORDS, findDrop } from '../../support/crew';
import { EDIT_NAMES_BY_SUBJECT } from '../../support/crewEdits';
import {
  createHistoryArbitrary,
  mergeFiles,
  PROPERTY_PARAMETERS,
  PROPERTY_TIMEOUT_MS,
  runHistory,
  type StepObserver,
} from '../../support/crewHistories';

const TRACKED_FIELDS = [
  'roughPulled',
  'terminated',
  'tested',
  'patched',
  'notes',
  'location',
  'cableIds',
  'attention',
  'completeOverride',
] as const;

/** Worked out from clocks and file exchanges alone, without the times that the app stores. */
interface DropEvent {
  dropId: string;
  field: (typeof TRACKED_FIELDS)[number] | 'deletion';
  value: unknown;
  deviceTimeMs: number;
  observedEvents: Set<DropEvent>;
}

function createEventLog() {
  const dropIds = ['drop1', 'drop2', 'drop3'];
  const events: DropEvent[] = [];
  const observedEventsByPhone = [0, 1, 2].map(() => new Set<DropEvent>());
  const observedEventsByFile = [new Set<DropEvent>()];
  const dropsByPhone = new Map<number, ReturnType<typeof findDrop>[]>();
  const initialDrops = getProjectContents(CREW_RECORDS, TEST_PROJECT_ID).drops;

  const observeStep: StepObserver = (step, phone, fileIndex) => {
    const observedEvents = observedEventsByPhone[step.phoneIndex]!;
    const previousDrops = dropsByPhone.get(step.phoneIndex) ?? initialDrops;
    const drops = dropIds.map((dropId) => findDrop(phone, dropId));
    dropsByPhone.set(step.phoneIndex, drops);
    if (step.type === 'share') observedEventsByFile.push(new Set(observedEvents));
    if (step.type === 'merge')
      observedEventsByFile[fileIndex]!.forEach((event) => observedEvents.add(event));
    if (step.type !== 'edit') return;

    const deviceTimeMs = phone.services.clock.now().getTime();
    for (const [index, dropId] of dropIds.entries()) {
      const [previous, drop] = [previousDrops[index], drops[index]];
      if (!previous) continue;
      const fields = drop
        ? listChangedFields(TRACKED_FIELDS, previous, drop)
        : ['deletion' as const];
      for (const field of fields) {
        const value = field === 'deletion' ? null : drop?.[field];
        const event = {
          dropId,
          field,
          value,
          deviceTimeMs,
          observedEvents: new Set(observedEvents),
        };
        events.push(event);
        observedEvents.add(event);
      }
    }
  };
  return { events, observeStep };
}

/** A change counts as later than all that it has seen of its drop, by at most 1 ms a step. */
function isLater(event: DropEvent, other: DropEvent, stepCount: number): boolean {
  if (event === other || other.observedEvents.has(event)) return false;
  const observedTimesMs = [...event.observedEvents]
    .filter(({ dropId }) => dropId === event.dropId)
    .map(({ deviceTimeMs }) => deviceTimeMs);
  const latestTimeMs = Math.max(
    event.deviceTimeMs,
    Date.parse(TEST_CREATED_AT),
    ...observedTimesMs,
  );
  return latestTimeMs + stepCount >= other.deviceTimeMs;
}

test(
  'an edit survives unless a later edit replaces that field or deletes the drop',
  () =>
    fc.assert(
      fc.asyncProperty(
        createHistoryArbitrary(EDIT_NAMES_BY_SUBJECT.drops),
        fc.nat(),
        async (history, seed) => {
          const { events, observeStep } = createEventLog();
          const steps = history.steps.map((step) => ({ ...step, keepsNotes: false }));
          const { phones, files } = await runHistory({ ...history, steps }, observeStep);
          const phone = phones[0]!;
          await mergeFiles(phone, files, seed);

          for (const edit of events) {
            const { dropId, field } = edit;
            if (field === 'deletion') continue;
            const laterEvents = events.filter(
              (event) => event.dropId === dropId && isLater(event, edit, steps.length),
            );
            const drop = findDrop(phone, dropId);
            if (drop) {
              const replacements = laterEvents.filter((event) => event.field === field);
              expect([edit, ...replacements].map(({ value }) => value)).toContainEqual(drop[field]);
            } else {
              expect(laterEvents.map((event) => event.field)).toContain('deletion');
            }
          }
        },
      ),
      { ...PROPERTY_PARAMETERS, numRuns: PROPERTY_PARAMETERS.numRuns * 4 },
    ),
  PROPERTY_TIMEOUT_MS,
);
