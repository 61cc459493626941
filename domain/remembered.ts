type Cache<K, V> = { get(key: K): V | undefined; set(key: K, value: V): unknown };

/** Memoizes `compute` by key in `cache`. An undefined result is not cached. */
export function remembered<K, V>(compute: (key: K) => V, cache: Cache<K, V> = new Map()): (key: K) => V {
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
