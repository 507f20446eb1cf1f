import { FlashList } from '@shopify/flash-list';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PreviewItem } from '../../services/drops/previewItem';
import { formatNumber } from '../../services/text/format';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { ListCard } from './Card';
import type { ColorName } from './colors';
import { Icon, type IconName } from './Icon';
import { SPACING } from './theme';

const INLINE_ITEM_COUNT = 3;

type SubjectVariant = 'smallCableId' | 'secondaryStrong';

interface PreviewListProps {
  title: string;
  description?: string;
  icon: IconName;
  color?: ColorName;
  items: readonly PreviewItem[];
  subjectVariant?: SubjectVariant;
}

function ItemRow({ item, variant }: { item: PreviewItem; variant: SubjectVariant }) {
  return (
    <View style={styles.item}>
      <AppText variant={variant}>{item.subject}</AppText>
      <AppText variant="secondary" color="onSurfaceVariant">
        {item.detail}
      </AppText>
    </View>
  );
}

/** Shows `children`, then the first `items` with the rest one tap away. Nothing without items. */
export function PreviewList({
  title,
  description,
  icon,
  color = 'onSurface',
  items,
  subjectVariant = 'smallCableId',
  children,
}: PropsWithChildren<PreviewListProps>) {
  const [isShowingAll, setIsShowingAll] = useState(false);
  if (items.length === 0) return null;

  return (
    <>
      <ListCard>
        <View style={styles.header}>
          <Icon name={icon} size={22} color={color} />
          <View style={styles.headerText}>
            <AppText role="heading" variant="bodyStrong" color={color}>
              {title}
            </AppText>
            {!!description && (
              <AppText variant="secondary" color="onSurfaceVariant">
                {description}
              </AppText>
            )}
          </View>
        </View>
        {children}
        <View style={styles.items}>
          {items.slice(0, INLINE_ITEM_COUNT).map((item, index) => (
            <ItemRow key={index} item={item} variant={subjectVariant} />
          ))}
        </View>
        {items.length > INLINE_ITEM_COUNT && (
          <AppButton
            variant="text"
            label={`Show all ${formatNumber(items.length)}`}
            onPress={() => setIsShowingAll(true)}
          />
        )}
      </ListCard>
      {isShowingAll && (
        <BottomSheet title={title} layout="fill" onDismiss={() => setIsShowingAll(false)}>
          <FlashList
            tabIndex={0}
            data={items}
            renderItem={({ item }) => <ItemRow item={item} variant={subjectVariant} />}
            maintainVisibleContentPosition={{ disabled: true }}
          />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  headerText: { flex: 1 },
  items: { paddingVertical: SPACING.xs },
  item: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
