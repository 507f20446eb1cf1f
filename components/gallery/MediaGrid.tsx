import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MediaItem } from '../../services/models/entities';
import { SPACING } from '../ui/theme';

const TABLET_WIDTH = 600;

interface MediaGridProps {
  items: readonly MediaItem[];
  renderTile: (item: MediaItem) => ReactElement;
}

export function MediaGrid({ items, renderTile }: MediaGridProps) {
  const columnCount = useWindowDimensions().width < TABLET_WIDTH ? 3 : 4;
  return (
    <FlashList
      data={items}
      numColumns={columnCount}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderTile(item)}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  cell: { padding: SPACING.xs },
});
