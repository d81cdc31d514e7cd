/** Caches the result of `compute` for as long as its argument is alive. The argument must be immutable. */
export function memoizeByReference<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    if (!cache.has(key)) {
      cache.set(key, compute(key));
    }
    return cache.get(key) as Value;
  };
}

/** `memoizeByReference` for a function whose second argument is a primitive. */
export function memoizeByReferenceAndKey<Source extends object, Key extends string | number, Value>(
  compute: (source: Source, key: Key) => Value,
): (source: Source, key: Key) => Value {
  const getCache = memoizeByReference((_source: Source) => new Map<Key, Value>());
  return (source, key) => {
    const cache = getCache(source);
    if (!cache.has(key)) {
      cache.set(key, compute(source, key));
    }
    return cache.get(key) as Value;
  };
}
