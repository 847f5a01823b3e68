/** The item at an index that the caller knows to be in range. */
export function itemAt<T>(items: readonly T[], index: number): T {
  const item = items[index];
  if (item === undefined) throw new RangeError(`No item at ${index} of ${items.length}`);
  return item;
}

export function idsOf(items: readonly { id: string }[]): string[] {
  return items.map(({ id }) => id);
}

/** Orders by code unit, which is the same on every JavaScript engine. */
export function byId(a: { id: string }, b: { id: string }): number {
  return a.id < b.id ? -1 : Number(a.id > b.id);
}

export function range(length: number, first = 0): number[] {
  const numbers: number[] = [];
  while (numbers.length < length) numbers.push(first + numbers.length);
  return numbers;
}

export function unique<T>(items: Iterable<T>): T[] {
  return [...new Set(items)];
}

/** The items of `list` that `others` lacks. */
export function without<T>(list: readonly T[], others: readonly T[]): T[] {
  const unwanted = new Set(others);
  return list.filter((item) => !unwanted.has(item));
}

export function sum(numbers: readonly number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

/** Groups keep the order in which their first items came. */
export function groupedBy<T>(items: readonly T[], keyOf: (item: T) => unknown): T[][] {
  const groups = new Map<unknown, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

export function chunked<T>(items: readonly T[], size: number): T[][] {
  return range(Math.ceil(items.length / size)).map((chunk) =>
    items.slice(chunk * size, (chunk + 1) * size)
  );
}
