import { useLocalSearchParams } from 'expo-router';

import { useAppSelector } from '../../contexts/store/hooks';
import { selectTemplates } from '../../contexts/store/selectors';
import type { Template } from '../../services/models/entities';
import { findById } from '../../services/records/records';

/** The template that the route's `templateId` names. `isMissing` is true when it names none. */
export function useRouteTemplate(): { template?: Template; isMissing: boolean } {
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  const template = findById(useAppSelector(selectTemplates), templateId ?? null);
  return { template, isMissing: !!templateId && !template };
}
