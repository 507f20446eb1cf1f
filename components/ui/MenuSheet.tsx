import { BottomSheet } from './BottomSheet';
import { ListRow, type ListRowProps } from './ListRow';

export interface MenuItem extends Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'destructive' | 'disabled'
> {
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  /** Also called before the chosen item's `onPress`. */
  onDismiss: () => void;
}

export function MenuSheet({ title, items, onDismiss }: MenuSheetProps) {
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      {items.map(({ onPress, ...rowProps }, index) => (
        <ListRow
          key={index}
          {...rowProps}
          onPress={() => {
            onDismiss();
            onPress();
          }}
        />
      ))}
    </BottomSheet>
  );
}
