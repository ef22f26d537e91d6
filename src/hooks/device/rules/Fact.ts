/** Null is what the system withholds, and undefined what it has not answered yet. */
export type Fact<T> = T | null | undefined;
