import { router } from 'expo-router';

import { AppButton } from '../../../components/ui/AppButton';
import { ListCard } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { LinkRow } from '../../../components/ui/ListRow';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { useAppSelector } from '../../../contexts/store/hooks';
import { selectDropTypes, selectTemplates } from '../../../contexts/store/selectors';
import { describeTemplate } from '../../../services/drops/templates';

export default function TemplatesRoute() {
  const templates = useAppSelector(selectTemplates);
  const dropTypes = useAppSelector(selectDropTypes);
  return (
    <Screen
      header={<ScreenHeader title="Templates" />}
      footerVariant="plain"
      footer={
        <AppButton
          icon="plus"
          label="New template"
          onPress={() => router.navigate('/settings/templates/new')}
        />
      }
    >
      {templates.length === 0 ? (
        <EmptyState
          icon="content-copy"
          title="No templates yet"
          message="A template starts a drop with its size, type and stages already set."
        />
      ) : (
        <ListCard>
          {templates.map((template) => (
            <LinkRow
              key={template.id}
              title={template.name}
              description={describeTemplate(template, dropTypes)}
              onPress={() => router.navigate(`/settings/templates/${template.id}`)}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
