import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BackupReminder } from '../backup/BackupReminder';
import { AppButton } from '../ui/AppButton';
import { Screen, useBottomInset } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../ui/theme';
import { useDelayedValue } from '../ui/useDelayedValue';
import { HomeHeader } from './HomeHeader';
import { ProjectDirectory } from './ProjectDirectory';
import { SearchResults } from './SearchResults';

const FLOATING_BUTTON_CLEARANCE = 96;

export function HomeScreen() {
  const bottomInset = useBottomInset();
  const [searchText, setSearchText] = useState('');
  const searchTerm = useDelayedValue(searchText.trim());
  return (
    <Screen layout="fill" avoidsKeyboard header={<HomeHeader />}>
      <SearchField
        label="Search all projects"
        placeholder="Find a project or cable ID"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      {searchTerm ? (
        <SearchResults text={searchTerm} onClear={() => setSearchText('')} />
      ) : (
        <>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: bottomInset + FLOATING_BUTTON_CLEARANCE },
            ]}
          >
            <BackupReminder />
            <ProjectDirectory />
          </ScrollView>
          <View style={[styles.floatingButton, { bottom: bottomInset + SPACING.lg }]}>
            <AppButton
              icon="plus"
              label="New project"
              onPress={() => router.navigate('/new-project')}
            />
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  floatingButton: {
    position: 'absolute',
    right: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
});
