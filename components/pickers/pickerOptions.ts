import type { PickerOption } from '../ui/PickerSheet';

/** The records in their given order, then the option for none. */
export function buildPickerOptions(
  items: readonly { id: string; name: string }[],
  noneLabel: string,
): PickerOption<string | null>[] {
  return [
    ...items.map((item) => ({ value: item.id, title: item.name })),
    { value: null, title: noneLabel },
  ];
}
