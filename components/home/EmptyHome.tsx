import { router } from 'expo-router';

import { AppButton } from '../ui/AppButton';
import { AppLogo } from '../ui/AppLogo';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { HomeHeader } from './HomeHeader';

export function EmptyHome() {
  return (
    <Screen
      header={<HomeHeader />}
      footerVariant="plain"
      footer={
        <>
          <AppButton
            icon="plus"
            label="New project"
            onPress={() => router.navigate('/new-project')}
          />
          <AppButton
            variant="text"
            label="Restore a backup"
            onPress={() => router.navigate('/restore')}
          />
        </>
      }
    >
      <EmptyState
        icon={<AppLogo size={104} />}
        title="No projects yet"
        message="Track each cable from rough-in to patch. Everything stays on this phone and works without signal."
      />
    </Screen>
  );
}
