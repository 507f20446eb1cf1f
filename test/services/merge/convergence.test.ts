import fc from 'fast-check';

import { listMediaPaths } from '../../../services/records/mediaPaths';
import { readMediaFiles } from '../../support/archives';
import { describeProject, getContents, getRecords, mergeFile } from '../../support/crew';
import { EDIT_NAMES_BY_SUBJECT, selectItem, type EditName } from '../../support/crewEdits';
import {
  createHistoryArbitrary,
  mergeFiles,
  PROPERTY_PARAMETERS,
  PROPERTY_TIMEOUT_MS,
  runHistory,
} from '../../support/crewHistories';

const EDIT_MIXES = Object.entries<EditName[]>({
  ...EDIT_NAMES_BY_SUBJECT,
  everything: Object.values(EDIT_NAMES_BY_SUBJECT).flat(),
}).map(([subject, names]) => ({
  subject,
  names: [...names, 'deleteDrop', 'toggleStage'] as const,
}));

describe.each(EDIT_MIXES)('three phones with skewed clocks editing $subject', ({ names }) => {
  const histories = createHistoryArbitrary(names);

  test(
    'merging the same file twice changes nothing',
    () =>
      fc.assert(
        fc.asyncProperty(histories, fc.nat(20), async (history, fileIndex) => {
          const { phones, files } = await runHistory(history);
          const file = selectItem([...files].reverse(), fileIndex);
          for (const phone of phones) {
            await mergeFile(phone, file, ['drop1', 'drop3']);
            const records = getRecords(phone);
            expect((await mergeFile(phone, file, ['drop1', 'drop3'])).changeCount).toBe(0);
            expect(getRecords(phone)).toBe(records);
          }
        }),
        PROPERTY_PARAMETERS,
      ),
    PROPERTY_TIMEOUT_MS,
  );

  test(
    'end with the same project and images after one exchange of files, in any order',
    () =>
      fc.assert(
        fc.asyncProperty(histories, fc.nat(), async (history, orderSeed) => {
          const { phones, files } = await runHistory(history);
          for (const [index, phone] of phones.entries()) {
            await mergeFiles(phone, files.slice(-5), orderSeed + index);
          }
          for (const phone of phones) {
            expect(describeProject(phone)).toEqual(describeProject(phones[0]!));
            const paths = getContents(phone).mediaItems.flatMap(listMediaPaths);
            const { documentDirectoryUri } = phone.services.fileSystem;
            expect(Object.keys(readMediaFiles(phone)).sort()).toEqual(
              paths.map((path) => documentDirectoryUri + path).sort(),
            );
          }
        }),
        PROPERTY_PARAMETERS,
      ),
    PROPERTY_TIMEOUT_MS,
  );
});
