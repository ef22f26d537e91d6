import chunk from 'lodash/chunk';

/** A call takes only so many arguments. */
const LISTS_PER_CALL = 4096;

/** As `flat`, which is many times slower on long lists. */
export const joined = <T>(lists: readonly (readonly T[])[]): T[] =>
  chunk(lists, LISTS_PER_CALL).reduce<T[]>((all, some) => all.concat(...some), []);
