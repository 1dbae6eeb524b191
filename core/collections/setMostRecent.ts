/**
 * Makes `key` the last entry of `map`, and deletes the first entry if there
 * are then more than `maxSize`: a least-recently-used cache.
 */
export function setMostRecent<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  value: Value,
  maxSize: number,
): void {
  map.delete(key);
  map.set(key, value);
  if (map.size > maxSize) {
    const [oldestKey] = map.keys();
    map.delete(oldestKey);
  }
}
