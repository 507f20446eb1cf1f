import { router } from 'expo-router';
import { Image, StyleSheet } from 'react-native';

import { AppButton } from '../ui/AppButton';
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
          <AppButton icon="plus" label="New project" onPress={() => router.push('/new-project')} />
          <AppButton
            variant="text"
            label="Restore a backup"
            onPress={() => router.push('/restore')}
          />
        </>
      }
    >
      <EmptyState
        icon={<Image source={require('../../assets/logo.png')} aria-hidden style={styles.logo} />}
        title="No projects yet"
        message="Track each cable from rough-in to patch. Everything stays on this phone and works without signal."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ logo: { width: 104, height: 104 } });
