import { router } from 'expo-router';
import { useState } from 'react';

import { useAppDispatch } from '../../contexts/store/hooks';
import { saveTemplate } from '../../contexts/store/templateThunks';
import { ListCard } from '../ui/Card';
import { LinkRow, ListRow } from '../ui/ListRow';
import { TextEntrySheet } from '../ui/TextEntrySheet';
import { showToast } from '../ui/toast';
import type { DropForm } from './useDropForm';

export function DropActions({ form: { values, storedDrop } }: { form: DropForm }) {
  const dispatch = useAppDispatch();
  const [isNamingTemplate, setIsNamingTemplate] = useState(false);
  const planHref =
    storedDrop?.pin &&
    `/projects/${storedDrop.projectId}/media/${storedDrop.pin.mediaId}?dropId=${storedDrop.id}`;

  async function saveAsTemplate(name: string) {
    const { cableIds, dropTypeId, roughPulled, terminated, tested, patched } = values;
    const defaultFlags = { roughPulled, terminated, tested, patched };
    await dispatch(saveTemplate({ name, size: cableIds.length, dropTypeId, defaultFlags }));
    showToast(`Template “${name.trim()}” saved`);
  }

  return (
    <>
      <ListCard>
        {!!planHref && (
          <LinkRow
            icon="map-marker-outline"
            title="Show on plan"
            onPress={() => router.navigate(planHref)}
          />
        )}
        <ListRow
          icon="bookmark-plus-outline"
          title="Save as template"
          description="Reuse this size, type and stages"
          onPress={() => setIsNamingTemplate(true)}
        />
      </ListCard>
      {isNamingTemplate && (
        <TextEntrySheet
          title="Save as template"
          label="Template name"
          placeholder="Workstation, ceiling camera"
          autoCapitalize="sentences"
          submitLabel="Save template"
          onSubmit={saveAsTemplate}
          onDismiss={() => setIsNamingTemplate(false)}
        />
      )}
    </>
  );
}
