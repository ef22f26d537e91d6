import * as v from 'valibot';
import { readRecord } from '../../history/readRecord';
import { ORIGINS } from '../../history/rules/Origin';
import { entrySchemas } from '../../keepList/keepListSlice';
import type { Follower } from '../../keepList/rules/Follower';
import type { OperationRun } from '../OperationRun';
import { OPERATIONS, type OperationName } from '../rules/operationTable';
import type { Plan } from '../rules/Plan';
import { pathAfter } from '../rules/Route';
import type { Note, NotedFile } from './rules/Note';

// A note is lines of JSON: its head, and then its files, some in each line.

/** A longer note could not be read back within a phone's heap. */
const MOST_FILES = 100_000;
const FILES_PER_LINE = 2000;

const entry = v.nullable(v.object({ ...entrySchemas, hash: v.optional(entrySchemas.hash) }));

const headSchema = v.object({
  name: v.picklist(Object.keys(OPERATIONS) as OperationName[]),
  origin: v.picklist(ORIGINS),
  startedMs: v.number(),
  roots: v.array(v.string()),
  target: v.nullable(v.string()),
  record: v.pipe(
    v.unknown(),
    v.transform(saved => readRecord(saved, () => {})),
  ),
  isUndo: v.boolean(),
  followers: v.array(
    v.object({ from: v.string(), to: v.string(), entry, isNew: v.boolean(), replaces: entry }),
  ),
  folders: v.array(
    v.object({
      from: v.string(),
      prefix: v.string(),
      staysBehind: v.boolean(),
      merges: v.boolean(),
      modifiedMs: v.nullable(v.number()),
    }),
  ),
  fileCount: v.nullable(v.number()),
});

/** Files that go from one folder to one other. A row has a name, a size, a date, the record's reason, and a new name if it gets one. */
const groupSchema = v.object({
  from: v.string(),
  to: v.nullable(v.string()),
  counted: v.nullable(v.object({ source: v.string(), isOnCard: v.boolean() })),
  rows: v.array(v.tuple([v.string(), v.number(), v.nullable(v.number()), v.string(), v.string()])),
});

type Group = v.InferOutput<typeof groupSchema>;

function groupsOf(run: OperationRun, { items, routes }: Plan, start: number): Group[] {
  const groups: Group[] = [];
  items.slice(start, start + FILES_PER_LINE).forEach((item, at) => {
    const route = routes[start + at];
    const [from, to] = [item.folder.prefix, route?.prefix ?? null];
    const share = run.shareOf(item, route ? pathAfter(route) : null);
    let group = groups.at(-1);
    if (group?.from !== from || group.to !== to || group.counted?.source !== share?.source) {
      const counted = share && { source: share.source, isOnCard: share.isOnCard };
      groups.push((group = { from, to, counted, rows: [] }));
    }
    const { name, sizeBytes, modifiedMs } = item;
    group.rows.push([name, sizeBytes, modifiedMs, share?.reason ?? '', route?.name ?? '']);
  });
  return groups;
}

export function* linesOfNote(
  run: OperationRun,
  plan: Plan,
  followers: readonly Follower[],
  startedMs: number,
): Generator<string> {
  const { items, routes, folders, target, index } = plan;
  const fits = items.length + folders.length <= MOST_FILES;
  const isUsed = (root: string): boolean =>
    items.some(({ folder }) => folder.volume.root === root) ||
    folders.some(({ from }) => from.volume.root === root) ||
    [routes, folders].some(all => all.some(({ prefix }) => prefix.startsWith(`${root}/`)));
  const head: v.InferInput<typeof headSchema> = {
    name: run.name,
    origin: run.origin,
    startedMs,
    roots: index.volumes.map(({ root }) => root).filter(isUsed),
    target: typeof target === 'string' ? target : (target?.prefix ?? null),
    record: run.undone ? run.undone.record : run.record,
    isUndo: run.undone !== null,
    followers: fits ? [...followers] : [],
    folders: fits ? folders.map(each => ({ ...each, from: each.from.prefix })) : [],
    fileCount: fits ? items.length : null,
  };
  yield JSON.stringify(head);
  for (let start = 0; fits && start < items.length; start += FILES_PER_LINE)
    yield JSON.stringify(groupsOf(run, plan, start));
}

const filesOf = ({ from, to, counted, rows }: Group): NotedFile[] =>
  rows.map(([name, sizeBytes, modifiedMs, reason, newName]) => ({
    from: from + name,
    to: to && to + (newName || name),
    sizeBytes,
    modifiedMs,
    share: counted && { ...counted, reason, sizeBytes },
  }));

const line = <Schema extends v.GenericSchema>(
  schema: Schema,
  text: string | undefined,
): v.SafeParseResult<v.GenericSchema<string, v.InferOutput<Schema>>> =>
  v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);

/** Null without a sound head. A note that lacks any of its files counts as one without files. */
export function noteIn(id: string, [first, ...rest]: readonly string[]): Note | null {
  const head = line(headSchema, first);
  if (!head.success) return null;
  const files = rest.flatMap(text => {
    const groups = line(v.array(groupSchema), text);
    return groups.success ? groups.output.flatMap(filesOf) : [];
  });
  const { fileCount, ...fields } = head.output;
  return { id, ...fields, files: files.length === fileCount ? files : null };
}
