import { joinWithAnd } from './text.ts';

/** Names at most `nameCount` of the items: "Pip, Duke and 4 more". */
export function summarizeNames<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
  nameCount: number,
): string {
  const names = items.slice(0, nameCount).map(getName);
  const omittedCount = items.length - names.length;
  return joinWithAnd(omittedCount > 0 ? [...names, `${omittedCount} more`] : names);
}
