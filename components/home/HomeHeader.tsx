import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NewGroupSheet } from '../groups/NewGroupSheet';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '../ui/theme';

export function HomeHeader() {
  const [isCreatingGroup, setIsCreatingGroup] = useState(false);
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="homeTitle"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        Projects
      </AppText>
      <IconButton
        icon="folder-plus-outline"
        label="New group"
        onPress={() => setIsCreatingGroup(true)}
      />
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => router.navigate('/settings')}
      />
      {isCreatingGroup && (
        <NewGroupSheet
          onCreate={(groupId) => router.navigate(`/groups/${groupId}`)}
          onDismiss={() => setIsCreatingGroup(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
});
