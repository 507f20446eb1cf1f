import { useState } from 'react';

import { useAppSelector } from '../../contexts/store/hooks';
import { selectDropTypes, selectTemplates } from '../../contexts/store/selectors';
import { describeTemplate } from '../../services/drops/templates';
import type { Template } from '../../services/models/entities';
import { AppButton } from '../ui/AppButton';
import { MenuSheet } from '../ui/MenuSheet';

/** Renders nothing while there is no template. */
export function TemplateButton({ onSelect }: { onSelect: (template: Template) => void }) {
  const templates = useAppSelector(selectTemplates);
  const dropTypes = useAppSelector(selectDropTypes);
  const [isOpen, setIsOpen] = useState(false);
  if (templates.length === 0) return null;
  return (
    <>
      <AppButton variant="text" label="Template" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title="Start from a template"
          items={templates.map((template) => ({
            title: template.name,
            description: describeTemplate(template, dropTypes),
            onPress: () => onSelect(template),
          }))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
