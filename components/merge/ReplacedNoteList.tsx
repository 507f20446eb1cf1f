import { useState } from 'react';

import type { ReplacedNote } from '../../services/merge/replacedNotes';
import { formatCount, formatNumber } from '../../services/text/format';
import { AppButton } from '../ui/AppButton';
import { SectionHeader } from '../ui/SectionHeader';
import { ReplacedNoteCard } from './ReplacedNoteCard';

const INITIAL_NOTE_COUNT = 3;
const PAGE_NOTE_COUNT = 20;

interface ReplacedNoteListProps {
  notes: readonly ReplacedNote[];
  combinedNoteIds: ReadonlySet<string>;
  onChange: (combinedNoteIds: ReadonlySet<string>) => void;
  disabled: boolean;
}

export function ReplacedNoteList({
  notes,
  combinedNoteIds,
  onChange,
  disabled,
}: ReplacedNoteListProps) {
  const [shownCount, setShownCount] = useState(INITIAL_NOTE_COUNT);
  if (notes.length === 0) return null;

  const keepableIds = notes.filter(({ keptNotes }) => keptNotes).map(({ drop }) => drop.id);
  const isEveryNoteKept = combinedNoteIds.size === keepableIds.length;
  const nextCount = Math.min(notes.length - shownCount, PAGE_NOTE_COUNT);

  function toggleNote(dropId: string): void {
    const dropIds = new Set(combinedNoteIds);
    if (!dropIds.delete(dropId)) dropIds.add(dropId);
    onChange(dropIds);
  }

  return (
    <>
      <SectionHeader
        title={`${formatCount(notes.length, 'note')} would be replaced`}
        action={
          keepableIds.length > 1 && (
            <AppButton
              variant="text"
              label={isEveryNoteKept ? 'Replace all' : 'Keep all'}
              disabled={disabled}
              onPress={() => onChange(new Set(isEveryNoteKept ? [] : keepableIds))}
            />
          )
        }
      />
      {notes.slice(0, shownCount).map((note) => (
        <ReplacedNoteCard
          key={note.drop.id}
          note={note}
          isKept={combinedNoteIds.has(note.drop.id)}
          onToggle={() => toggleNote(note.drop.id)}
          disabled={disabled}
        />
      ))}
      {nextCount > 0 && (
        <AppButton
          variant="text"
          label={`Show ${formatNumber(nextCount)} more`}
          onPress={() => setShownCount(shownCount + nextCount)}
        />
      )}
    </>
  );
}
