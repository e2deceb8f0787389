/**
 * Lists `items` without their values. `nextFieldKey` is set only when the next item is typed, so that the return key
 * never skips a choice.
 *
 * @param {import('@sorotta/domain/fields/types.js').ResolvedSection['items']} items
 * @returns {{ fieldKey: string, isGroup: boolean, nextFieldKey?: string }[]}
 */
export function outlineItems(items) {
  return items.map(({ fieldKey, group }, index) => {
    const nextItem = items[index + 1];
    return {
      fieldKey,
      isGroup: Boolean(group),
      nextFieldKey: nextItem?.field && !nextItem.options ? nextItem.fieldKey : undefined,
    };
  });
}
