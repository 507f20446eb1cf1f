import {
  addAttentionReason,
  hasAttentionReason,
  type AttentionReason,
} from '../drops/attentionReasons';

/** Adds `reason` to `notes` as a line, or removes the line that is exactly that reason. */
export function toggleAttentionReason(notes: string, reason: AttentionReason): string {
  if (!hasAttentionReason(notes, reason)) return addAttentionReason(notes, reason);
  return notes
    .split('\n')
    .filter((line) => !hasAttentionReason(line, reason))
    .join('\n');
}
