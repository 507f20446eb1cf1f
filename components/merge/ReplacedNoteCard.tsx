import { StyleSheet, View } from 'react-native';

import { formatCableIds } from '../../services/drops/cableIds';
import type { ReplacedNote } from '../../services/merge/replacedNotes';
import { MAX_NOTES_LENGTH } from '../../services/models/limits';
import { formatNumber } from '../../services/text/format';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListRow } from '../ui/ListRow';
import { SPACING } from '../ui/theme';

interface ReplacedNoteCardProps {
  note: ReplacedNote;
  isKept: boolean;
  onToggle: () => void;
  disabled: boolean;
}

function NoteText({ label, notes }: { label: string; notes: string }) {
  return (
    <View>
      <AppText variant="captionStrong" color="onSurfaceVariant">
        {label}
      </AppText>
      <AppText color={notes ? 'onSurface' : 'onSurfaceVariant'}>{notes || 'Note removed'}</AppText>
    </View>
  );
}

export function ReplacedNoteCard({ note, isKept, onToggle, disabled }: ReplacedNoteCardProps) {
  const { drop, phoneNotes, keptNotes } = note;
  const keepsOnlyPhoneNote = keptNotes === phoneNotes;
  return (
    <ListCard>
      <View style={styles.notes}>
        <AppText variant="smallCableId">{formatCableIds(drop.cableIds)}</AppText>
        <NoteText label="On this phone" notes={phoneNotes} />
        <NoteText label="Newer, in the file" notes={drop.notes} />
      </View>
      {keptNotes ? (
        <ChoiceRow
          role="checkbox"
          title={keepsOnlyPhoneNote ? 'Keep mine' : 'Keep both'}
          description={
            keepsOnlyPhoneNote ? 'Leaves your note as it is' : 'Adds the newer note below yours'
          }
          checked={isKept}
          onPress={onToggle}
          disabled={disabled}
        />
      ) : (
        <ListRow
          title="Too long to keep both"
          description={`A note holds ${formatNumber(MAX_NOTES_LENGTH)} characters. The newer one stays.`}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  notes: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
