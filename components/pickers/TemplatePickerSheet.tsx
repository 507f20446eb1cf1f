import type { PropsWithChildren } from 'react';

import { useAppSelector } from '../../contexts/store/hooks';
import { selectDropTypes, selectTemplates } from '../../contexts/store/selectors';
import { describeTemplate } from '../../services/drops/templates';
import type { Template } from '../../services/models/entities';
import { BottomSheet } from '../ui/BottomSheet';
import { ListRow } from '../ui/ListRow';

interface TemplatePickerSheetProps {
  onSelect: (template: Template) => void;
  /** Also called before `onSelect`. */
  onDismiss: () => void;
}

/** `children` replace the rows while there is no template. */
export function TemplatePickerSheet({
  onSelect,
  onDismiss,
  children,
}: PropsWithChildren<TemplatePickerSheetProps>) {
  const templates = useAppSelector(selectTemplates);
  const dropTypes = useAppSelector(selectDropTypes);
  return (
    <BottomSheet title="Choose a template" onDismiss={onDismiss}>
      {templates.map((template) => (
        <ListRow
          key={template.id}
          title={template.name}
          description={describeTemplate(template, dropTypes)}
          onPress={() => {
            onDismiss();
            onSelect(template);
          }}
        />
      ))}
      {templates.length === 0 && children}
    </BottomSheet>
  );
}
