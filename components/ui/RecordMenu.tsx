import { useState, type ReactNode } from 'react';

import { capitalize } from '../../services/text/format';
import { IconButton } from './IconButton';
import { MenuSheet } from './MenuSheet';
import { TextEntrySheet } from './TextEntrySheet';

interface RecordMenuProps {
  buttonLabel: string;
  /** Completes "Rename …" and "Delete …". */
  noun: string;
  name: string;
  autoCapitalize?: 'words' | 'characters';
  disabled?: boolean;
  onRename: (name: string) => Promise<unknown>;
  renderDeleteDialog: (onDismiss: () => void) => ReactNode;
}

/** The button that offers to rename or delete a named record. */
export function RecordMenu({
  buttonLabel,
  noun,
  name,
  autoCapitalize,
  disabled,
  onRename,
  renderDeleteDialog,
}: RecordMenuProps) {
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const renameTitle = `Rename ${noun}`;
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={buttonLabel}
        disabled={disabled}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet
          title={name}
          onDismiss={closeOverlay}
          items={[
            { icon: 'pencil-outline', title: renameTitle, onPress: () => setOverlay('rename') },
            {
              icon: 'trash-can-outline',
              title: `Delete ${noun}`,
              destructive: true,
              onPress: () => setOverlay('delete'),
            },
          ]}
        />
      )}
      {overlay === 'rename' && (
        <TextEntrySheet
          title={renameTitle}
          label={`${capitalize(noun)} name`}
          autoCapitalize={autoCapitalize}
          initialValue={name}
          submitLabel="Save"
          onSubmit={onRename}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'delete' && renderDeleteDialog(closeOverlay)}
    </>
  );
}
