import { useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { useAppDispatch } from '../../contexts/store/hooks';
import { renameIdf } from '../../contexts/store/idfThunks';
import type { Idf } from '../../services/models/entities';
import { IconButton } from '../ui/IconButton';
import { MenuSheet } from '../ui/MenuSheet';
import { TextEntrySheet } from '../ui/TextEntrySheet';
import { DeleteIdfDialog } from './DeleteIdfDialog';

export function IdfMenu({ idf }: { idf: Idf }) {
  const dispatch = useAppDispatch();
  const project = useProject();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={`Options for ${idf.name}`}
        disabled={project.archived}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet
          title={idf.name}
          onDismiss={closeOverlay}
          items={[
            { icon: 'pencil-outline', title: 'Rename IDF', onPress: () => setOverlay('rename') },
            {
              icon: 'trash-can-outline',
              title: 'Delete IDF',
              destructive: true,
              onPress: () => setOverlay('delete'),
            },
          ]}
        />
      )}
      {overlay === 'rename' && (
        <TextEntrySheet
          title="Rename IDF"
          label="IDF name"
          autoCapitalize="characters"
          initialValue={idf.name}
          submitLabel="Save"
          onSubmit={(name) => dispatch(renameIdf(project.id, idf.id, name))}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'delete' && <DeleteIdfDialog idf={idf} onDismiss={closeOverlay} />}
    </>
  );
}
