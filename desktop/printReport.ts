import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import chunk from 'lodash/chunk';
import type { LimitReached } from 'storage-module';
import { createTranslate } from '../src/hooks/language/createTranslate';
import { ENGLISH } from '../src/hooks/language/localeOf';

interface LongField<Item> {
  name: string;
  items: readonly Item[];
  toJson(item: Item): object;
}

/** In pieces: as one string, a million items would take more memory than finding them did. */
function* reportJson<Item>(fields: object, long?: LongField<Item>): Generator<string> {
  yield JSON.stringify(fields).slice(0, -1);
  if (long) {
    yield `,"${long.name}":[`;
    for (const [at, items] of chunk(long.items, 1000).entries()) {
      yield (at > 0 ? ',' : '') + JSON.stringify(items.map(long.toJson)).slice(1, -1);
    }
    yield ']';
  }
  yield '}\n';
}

/** Prints one JSON object, and names on standard error any limit that the listing met. */
export function printReport<Item>(
  limits: readonly LimitReached[],
  fields: object,
  long?: LongField<Item>,
): Promise<void> {
  const t = createTranslate(ENGLISH);
  for (const { kind, value } of limits) console.error(t(`results.limit.${kind}`, { value }));
  return pipeline(Readable.from(reportJson(fields, long)), process.stdout);
}
