import { useState } from 'react';

import { getKindNoun, MEDIA_KIND_LABELS, MEDIA_KIND_ORDER } from '../../services/media/mediaKinds';
import type { MediaKind } from '../../services/models/entities';
import { BottomSheet } from '../ui/BottomSheet';
import { LinkRow, ListRow } from '../ui/ListRow';
import { KIND_ICONS } from './kindIcons';
import { MAX_SELECTION_COUNT, type useMediaImport } from './useMediaImport';

const KIND_DESCRIPTIONS: Record<MediaKind, string> = {
  floorplan: 'Pin drops on it to see progress room by room',
  blueprint: 'A riser diagram, rack elevation or schematic',
  photo: 'Proof of finished work, or of a problem',
};

interface AddMediaSheetProps {
  /** Null asks for the kind first, because only a plan keeps its original file. */
  initialKind: MediaKind | null;
  mediaImport: ReturnType<typeof useMediaImport>;
  onDismiss: () => void;
}

export function AddMediaSheet({ initialKind, mediaImport, onDismiss }: AddMediaSheetProps) {
  const [kind, setKind] = useState(initialKind);

  if (kind === null) {
    return (
      <BottomSheet title="Add to the gallery" onDismiss={onDismiss}>
        {MEDIA_KIND_ORDER.map((option) => (
          <LinkRow
            key={option}
            icon={KIND_ICONS[option]}
            title={MEDIA_KIND_LABELS[option]}
            description={KIND_DESCRIPTIONS[option]}
            onPress={() => setKind(option)}
          />
        ))}
      </BottomSheet>
    );
  }

  const buildImportHandler = (source: 'pickFile' | 'pickImages' | 'takePhoto') => () => {
    onDismiss();
    mediaImport[source]({ kind });
  };

  return (
    <BottomSheet title={`Add a ${getKindNoun(kind)}`} onDismiss={onDismiss}>
      <ListRow
        icon="image-multiple-outline"
        title="Photo library"
        description={`Up to ${MAX_SELECTION_COUNT} at once`}
        onPress={buildImportHandler('pickImages')}
      />
      <ListRow
        icon="folder-outline"
        title="Files"
        description="A PNG or JPEG image, such as one from an email"
        onPress={buildImportHandler('pickFile')}
      />
      <ListRow icon="camera-outline" title="Camera" onPress={buildImportHandler('takePhoto')} />
    </BottomSheet>
  );
}
