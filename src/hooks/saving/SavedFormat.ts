import attempt from 'lodash/attempt';
import isPlainObject from 'lodash/isPlainObject';
import * as v from 'valibot';

export type Fields = Readonly<Record<string, unknown>>;

export interface SavedFormat<State> {
  /** The first turns version 1 into version 2, and so on. The key's version is the one that the last leads to. */
  migrations: readonly ((older: Fields) => Fields)[];
  /** What is saved, where that is not the state as it is. */
  write?(state: State): Fields;
  /** Takes all that is sound, and reports anything that is not. */
  read(fields: Fields, onDamage: () => void): State;
  /** Joins what was read with what has happened in the app meanwhile. */
  merge(saved: State, current: State): State;
}

export type Sound<Schemas extends v.ObjectEntries> = {
  [Name in keyof Schemas]?: v.InferOutput<Schemas[Name]>;
};

export const isFields = (value: unknown): value is Fields => isPlainObject(value);

export const versionOf = <State>(format: SavedFormat<State>): number =>
  format.migrations.length + 1;

/** The fields that fit their schemas. An absent field is no damage: it may be newer than the value. */
export function soundFields<Schemas extends v.ObjectEntries>(
  schemas: Schemas,
  fields: Fields,
  onDamage: () => void,
): Sound<Schemas> {
  const sound: Record<string, unknown> = {};
  for (const [name, schema] of Object.entries(schemas)) {
    if (fields[name] === undefined) continue;
    const parsed = v.safeParse(schema, fields[name]);
    if (parsed.success) sound[name] = parsed.output;
    else onDamage();
  }
  return sound as Sound<Schemas>;
}

/** The entries of a saved list that `read` can make sense of. An absent list is empty. */
export function soundEntries<Entry>(
  saved: unknown = [],
  onDamage: () => void,
  read: (entry: unknown) => Entry | null,
): Entry[] {
  const entries = Array.isArray(saved) ? saved.map(read) : [null];
  if (entries.includes(null)) onDamage();
  return entries.filter(entry => entry !== null);
}

/**
 * For a few independent fields. The state holds only those that were set, and its readers supply the defaults. So a
 * field that was set to its default still wins over one that is read later.
 */
export function flatFormat<Schemas extends v.ObjectEntries>(
  schemas: Schemas,
): SavedFormat<Sound<Schemas>> {
  return {
    // Version 1 had to have every field.
    migrations: [fields => fields],
    read: (fields, onDamage) => soundFields(schemas, fields, onDamage),
    merge: (saved, current) => ({ ...saved, ...current }),
  };
}

export interface Decoded<State> {
  state: State;
  isDamaged: boolean;
  /** An earlier launch found damage, and the owner has not acknowledged it. */
  wasDamaged: boolean;
}

/** Null for a value that a later release wrote. */
export function decode<State>(format: SavedFormat<State>, text: string): Decoded<State> | null {
  const value: unknown = attempt(JSON.parse, text);
  const stored = isFields(value) ? value : {};
  const version = v.is(v.pipe(v.number(), v.minValue(1)), stored.version) ? stored.version : 1;
  if (version > versionOf(format)) return null;
  const fields = format.migrations.slice(version - 1).reduce((older, step) => step(older), stored);
  let isDamaged = !isFields(value);
  const state = format.read(fields, () => (isDamaged = true));
  return { state, isDamaged, wasDamaged: stored.wasDamaged === true };
}
