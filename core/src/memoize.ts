/** Keeps every result, so `computeValue` must have few possible keys. */
export function memoize<Key, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return key => {
    let value = values.get(key);
    if (value === undefined) {
      value = computeValue(key);
      values.set(key, value);
    }
    return value;
  };
}
