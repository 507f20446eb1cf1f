import { UserError } from '../models/errors';
import { MAX_NOTES_LENGTH } from '../models/limits';
import { formatNumber } from '../text/format';
import { normalizeName } from '../text/names';

export const ATTENTION_REASONS = [
  'Damaged cable',
  'Failed test',
  'Blocked path',
  'Missing label',
  'Too short',
] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

export function hasAttentionReason(notes: string, reason: AttentionReason): boolean {
  return notes.split('\n').some((line) => normalizeName(line) === normalizeName(reason));
}

function appendReason(notes: string, reason: AttentionReason): string {
  return hasAttentionReason(notes, reason) ? notes : `${notes.trim()}\n${reason}`.trim();
}

export function canAddAttentionReason(notes: string, reason: AttentionReason): boolean {
  return appendReason(notes, reason).length <= MAX_NOTES_LENGTH;
}

/** Adds `reason` as a line of its own, once. Throws a `UserError` instead of cutting full notes. */
export function addAttentionReason(notes: string, reason: AttentionReason): string {
  if (!canAddAttentionReason(notes, reason)) {
    throw new UserError(
      `“${reason}” does not fit. A drop’s notes hold at most ${formatNumber(MAX_NOTES_LENGTH)} characters.`,
    );
  }
  return appendReason(notes, reason);
}

/** Adds `reason` to `notes` as a line, or removes the line that is exactly that reason. */
export function toggleAttentionReason(notes: string, reason: AttentionReason): string {
  if (!hasAttentionReason(notes, reason)) return addAttentionReason(notes, reason);
  return notes
    .split('\n')
    .filter((line) => !hasAttentionReason(line, reason))
    .join('\n');
}
