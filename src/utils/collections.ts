/** Splits `items` into consecutive arrays of at most `chunkSize` items. */
export function splitIntoChunks<T>(items: readonly T[], chunkSize: number): T[][] {
  const chunks: T[][] = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}

/** Groups `items` by key, keeping their order within each group. */
export function groupBy<T, K>(items: Iterable<T>, getKey: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function indexById<T extends { id: string }>(items: readonly T[]): Map<string, T> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns the items that `ids` name, in the order of `ids`. An id without an item is skipped. */
export function selectByIds<T extends { id: string }>(
  items: readonly T[],
  ids: readonly string[],
): T[] {
  const itemsById = indexById(items);
  return ids.flatMap((id) => itemsById.get(id) ?? []);
}

/** Like `Object.keys`, but typed by the declared keys. `object` must have no others. */
export function listKeys<T extends object>(object: T): Extract<keyof T, string>[] {
  const keys: Extract<keyof T, string>[] = [];
  for (const key in object) keys.push(key);
  return keys;
}

export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
