import type { PickerOption } from '../ui/PickerSheet';

/** The records in their given order, then the option for none. */
export function buildPickerOptions(
  items: readonly { id: string; name: string }[],
  noneLabel: string,
  excludedId?: string,
): PickerOption<string | null>[] {
  return [
    ...items
      .filter((item) => item.id !== excludedId)
      .map((item) => ({ value: item.id, title: item.name })),
    { value: null, title: noneLabel },
  ];
}
