/** Caches `computeValue` per immutable record. A change replaces only the records it touches. */
export function memoizeByIdentity<Item extends object, Value extends string | number>(
  computeValue: (item: Item) => Value,
): (item: Item) => Value {
  const values = new WeakMap<Item, Value>();
  return (item) => {
    let value = values.get(item);
    if (value === undefined) {
      value = computeValue(item);
      values.set(item, value);
    }
    return value;
  };
}
