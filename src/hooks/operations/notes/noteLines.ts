import * as v from 'valibot';
import { readRecord } from '../../history/readRecord';
import { ORIGINS } from '../../history/rules/Origin';
import { entrySchemas } from '../../keepList/keepListSlice';
import type { Follower } from '../../keepList/rules/Follower';
import type { OperationRun } from '../OperationRun';
import { OPERATIONS, type OperationName } from '../rules/operationTable';
import type { Plan } from '../rules/Plan';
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

/**
 * Files that go from one folder to one other, and that the record counts alike. Each list is one text, which costs a
 * fraction of what an array does to write. No name holds a slash, and an empty date or new name stands for none.
 */
const groupSchema = v.object({
  from: v.string(),
  to: v.nullable(v.string()),
  counted: v.nullable(v.object({ reason: v.string(), source: v.string(), isOnCard: v.boolean() })),
  names: v.string(),
  newNames: v.string(),
  sizes: v.string(),
  dates: v.string(),
});

type Group = v.InferOutput<typeof groupSchema>;

const [NAME_SEPARATOR, NUMBER_SEPARATOR] = ['/', '_'];

function groupsOf(run: OperationRun, plan: Plan, start: number): Group[] {
  const [items, routes] = [
    plan.items.slice(start, start + FILES_PER_LINE),
    plan.routes.slice(start, start + FILES_PER_LINE),
  ];
  const heads: (Pick<Group, 'from' | 'to' | 'counted'> & { first: number })[] = [];
  items.forEach((item, first) => {
    const [from, to] = [item.folder.prefix, routes[first]?.prefix ?? null];
    const [counted, last] = [run.shareOf(item, to), heads.at(-1)];
    const isAlike =
      last?.counted?.reason === counted?.reason && last?.counted?.source === counted?.source;
    if (last?.from !== from || last.to !== to || !isAlike) heads.push({ from, to, counted, first });
  });
  return heads.map(({ first, ...head }, at) => {
    const end = heads[at + 1]?.first;
    const [own, newNames] = [
      items.slice(first, end),
      routes.slice(first, end).map(each => each.name),
    ];
    return {
      ...head,
      names: own.map(item => item.name).join(NAME_SEPARATOR),
      newNames: newNames.some(Boolean) ? newNames.join(NAME_SEPARATOR) : '',
      sizes: own.map(item => item.sizeBytes).join(NUMBER_SEPARATOR),
      dates: own.map(item => item.modifiedMs).join(NUMBER_SEPARATOR),
    };
  });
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

function filesOf({ from, to, counted, ...lists }: Group): NotedFile[] {
  const newNames = lists.newNames.split(NAME_SEPARATOR);
  const [sizes, dates] = [lists.sizes.split(NUMBER_SEPARATOR), lists.dates.split(NUMBER_SEPARATOR)];
  return lists.names.split(NAME_SEPARATOR).map((name, at) => {
    const sizeBytes = Number(sizes[at]);
    return {
      from: from + name,
      to: to && to + (newNames[at] || name),
      sizeBytes,
      modifiedMs: dates[at] ? Number(dates[at]) : null,
      share: counted && { ...counted, sizeBytes },
    };
  });
}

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
