import fc from 'fast-check';

import type { TestPhone } from './archives';
import {
  createCrewPhone,
  getContents,
  mergeFile,
  MINUTE_MS,
  shareFile,
  WITH_MEDIA,
  WITHOUT_MEDIA,
} from './crew';
import { applyEdit, type CrewEdit, type EditName } from './crewEdits';

/** Set `MERGE_RUN_COUNT` for a longer search. */
export const PROPERTY_PARAMETERS = { seed: 1, numRuns: Number(process.env.MERGE_RUN_COUNT ?? 25) };
export const PROPERTY_TIMEOUT_MS = 600_000;

type Step = { phoneIndex: number; elapsedMs: number } & (
  | { type: 'edit'; edit: CrewEdit }
  | { type: 'share'; includesMedia: boolean }
  | { type: 'merge'; fileIndex: number; keepsNotes: boolean }
);

interface History {
  skewsMs: number[];
  steps: Step[];
}

/** Equal clocks and steps of 0 ms are frequent, so that times tie. */
export function createHistoryArbitrary(names: readonly EditName[]): fc.Arbitrary<History> {
  const common = { phoneIndex: fc.nat(2), elapsedMs: fc.constantFrom(0, 1, MINUTE_MS) };
  const edit = fc.record({ name: fc.constantFrom(...names), index: fc.nat(5), variant: fc.nat(7) });
  const step = fc.oneof(
    { weight: 5, arbitrary: fc.record({ ...common, type: fc.constant('edit'), edit }) },
    fc.record({ ...common, type: fc.constant('share'), includesMedia: fc.boolean() }),
    fc.record({
      ...common,
      type: fc.constant('merge'),
      fileIndex: fc.nat(20),
      keepsNotes: fc.boolean(),
    }),
  );
  const skewMs = fc.constantFrom(0, -3 * MINUTE_MS, 5 * MINUTE_MS, -30 * 24 * 60 * MINUTE_MS);
  return fc.record({
    skewsMs: fc.array(skewMs, { minLength: 3, maxLength: 3 }),
    steps: fc.array(step, { minLength: 1, maxLength: 60, size: 'max' }),
  });
}

export type StepObserver = (step: Step, phone: TestPhone, fileIndex: number) => void;

/** Resolves to the phones and to every file that they shared, the last three being current. */
export async function runHistory({ skewsMs, steps }: History, observeStep?: StepObserver) {
  const phones = await Promise.all(
    skewsMs.map((skewMs, index) => createCrewPhone(`phone${index}-`, skewMs)),
  );
  const files = [await shareFile(phones[0]!)];
  for (const step of steps) {
    const phone = phones[step.phoneIndex]!;
    for (const { services } of phones) services.clock.advanceTime(step.elapsedMs);
    const fileIndex = step.type === 'merge' ? step.fileIndex % files.length : files.length;
    if (step.type === 'edit') {
      await applyEdit(phone, step.edit);
    } else if (step.type === 'share') {
      files.push(await shareFile(phone, step.includesMedia ? WITH_MEDIA : WITHOUT_MEDIA));
    } else {
      const dropIds = getContents(phone).drops.map(({ id }) => id);
      await mergeFile(phone, files[fileIndex]!, step.keepsNotes ? dropIds : []);
    }
    observeStep?.(step, phone, fileIndex);
  }
  for (const phone of phones) files.push(await shareFile(phone));
  return { phones, files };
}

export async function mergeFiles(
  phone: TestPhone,
  files: Uint8Array[],
  orderSeed: number,
): Promise<void> {
  const orders = fc.shuffledSubarray(files, { minLength: files.length });
  for (const file of fc.sample(orders, { seed: orderSeed, numRuns: 1 })[0]!) {
    await mergeFile(phone, file);
  }
}
