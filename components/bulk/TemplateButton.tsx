import { useState } from 'react';

import { useAppSelector } from '../../contexts/store/hooks';
import { selectTemplates } from '../../contexts/store/selectors';
import type { Template } from '../../services/models/entities';
import { TemplatePickerSheet } from '../pickers/TemplatePickerSheet';
import { AppButton } from '../ui/AppButton';

/** Renders nothing while there is no template. */
export function TemplateButton({ onSelect }: { onSelect: (template: Template) => void }) {
  const hasTemplates = useAppSelector(selectTemplates).length > 0;
  const [isOpen, setIsOpen] = useState(false);
  if (!hasTemplates) return null;
  return (
    <>
      <AppButton variant="text" label="Template" onPress={() => setIsOpen(true)} />
      {isOpen && <TemplatePickerSheet onSelect={onSelect} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
