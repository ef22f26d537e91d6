import { accessSync, constants, existsSync, mkdirSync, realpathSync, statSync } from 'node:fs';
import { dirname, relative, resolve, sep } from 'node:path';
import { messageOf } from '../src/hooks/work/messageOf';

/** A mistake in how a command was called. */
export class UsageError extends Error {}

/** Reports a failure in one line: exit status 2 for a bad argument, 1 for anything else. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: NodeJS.ErrnoException) => {
    console.error(messageOf(error).replace(/\s*\n\s*/g, ' '));
    process.exit(error instanceof UsageError || error.code?.startsWith('ERR_PARSE_ARGS') ? 2 : 1);
  });
}

/** npm runs scripts in the project's root, and passes the caller's folder in INIT_CWD. */
export const callerPath = (given: string): string => resolve(process.env.INIT_CWD ?? '.', given);

/** Whether `path` is `folder`, or lies below it. */
export const isWithin = (folder: string, path: string): boolean =>
  relative(folder, path).split(sep)[0] !== '..';

/** The real path of a folder named on the command line. */
export function folderArgument(given: string): string {
  const path = callerPath(given);
  try {
    if (given === '') throw new Error('the name is empty');
    if (!statSync(path).isDirectory()) throw new Error('it is not a folder');
    accessSync(path, constants.R_OK);
    return realpathSync(path);
  } catch (error) {
    const isAbsent = (error as NodeJS.ErrnoException).code === 'ENOENT';
    throw new UsageError(
      `Cannot use "${given}": ${isAbsent ? 'no such folder' : messageOf(error)}.`,
    );
  }
}

export function integerArgument(option: string, text: string, min: number, max: number): number {
  const value = /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
  if (value >= min && value <= max) return value;
  throw new UsageError(`${option} takes a whole number from ${min} to ${max}, not "${text}".`);
}

/** In any letter case. */
export function choiceArgument<Choice extends string>(
  option: string,
  text: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find(each => each === text.trim().toLowerCase());
  if (choice) return choice;
  throw new UsageError(`${option} takes one of ${choices.join(', ')}, not "${text}".`);
}

export function oneFolder([folder, ...extra]: string[], usage: string): string {
  if (folder === undefined || extra.length > 0) throw new UsageError(`Name one folder: ${usage}`);
  return folder;
}

/** The folder for what comparisons learned, made if need be. It cannot lie in `root`, which no command changes. */
function stateArgument(given: string, root: string): string {
  const path = callerPath(given);
  let existing = path;
  while (!existsSync(existing)) existing = dirname(existing);
  if (isWithin(root, realpathSync(existing))) {
    throw new UsageError(`--state takes a folder outside the one that is scanned, not "${given}".`);
  }
  if (given !== '' && statSync(existing).isDirectory()) mkdirSync(path, { recursive: true });
  return folderArgument(given);
}

/** The engine's options for `--state`. */
export const stateOptions = (given: string | undefined, root: string): string[] =>
  given === undefined ? [] : [`-Dstate=${stateArgument(given, root)}`];
