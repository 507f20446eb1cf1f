import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';

import { AppButton } from '../ui/AppButton';
import { Screen, useBottomInset } from '../ui/Screen';
import { createThemedStyles, SPACING } from '../ui/theme';
import { HomeHeader } from './HomeHeader';
import { ProjectDirectory } from './ProjectDirectory';

const FLOATING_BUTTON_CLEARANCE = 96;

export function HomeScreen() {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <Screen layout="fill" header={<HomeHeader />}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottomInset + FLOATING_BUTTON_CLEARANCE },
        ]}
      >
        <ProjectDirectory />
      </ScrollView>
      <View style={[styles.floatingButton, { bottom: bottomInset + SPACING.lg }]}>
        <AppButton icon="plus" label="New project" onPress={() => router.push('/new-project')} />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(() => ({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  floatingButton: {
    position: 'absolute',
    right: SPACING.lg,
    borderRadius: 16,
    boxShadow: '0 4px 12px rgba(10, 15, 24, 0.3)',
  },
}));
