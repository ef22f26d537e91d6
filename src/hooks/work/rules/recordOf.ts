export function recordOf<Key extends string, T>(
  keys: readonly Key[],
  valueOf: (key: Key) => T,
): Record<Key, T> {
  return Object.fromEntries(keys.map(key => [key, valueOf(key)])) as Record<Key, T>;
}
