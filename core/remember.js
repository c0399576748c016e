/** Caches `derive` by the identity of its argument, which suits records and lists that never mutate. */
export function remember(derive) {
  const results = new WeakMap();
  return (value) => {
    if (!results.has(value)) results.set(value, derive(value));
    return results.get(value);
  };
}
