import { addAttentionReason } from '../../../services/drops/attentionReasons';
import { MAX_NOTES_LENGTH } from '../../../services/models/limits';

test.each([
  ['becomes the text of blank notes', ' ', 'Too short'],
  ['follows existing notes on its own line', 'Above door\n', 'Above door\nToo short'],
  ['is not repeated', 'too short\nAbove door', 'too short\nAbove door'],
  ['is added when a sentence only mentions it', 'Not too short', 'Not too short\nToo short'],
])('a reason %s', (_title, notes, expectedNotes) => {
  expect(addAttentionReason(notes, 'Too short')).toBe(expectedNotes);
});

test('a reason may fill the notes exactly', () => {
  const notes = 'x'.repeat(MAX_NOTES_LENGTH - '\nToo short'.length);
  expect(addAttentionReason(notes, 'Too short')).toHaveLength(MAX_NOTES_LENGTH);
});

test('a reason that passes the limit is refused with the limit', () => {
  const notes = 'x'.repeat(MAX_NOTES_LENGTH - 'Too short'.length);
  expect(() => addAttentionReason(notes, 'Too short')).toThrow('at most 2,000 characters');
});
