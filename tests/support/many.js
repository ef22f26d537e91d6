/** `count` files, named by `pathAt(index)`. */
export function many(count, pathAt, specAt = () => ({})) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [pathAt(index), specAt(index)]),
  );
}
