import { readFileSync, statSync } from 'node:fs';
import * as v from 'valibot';
import { isFields } from '../../src/hooks/saving/SavedFormat';
import { messageOf } from '../../src/hooks/work/messageOf';
import { callerPath, UsageError } from '../command';
import { simulatedPhoneSchema, type SimulatedPhone } from './SimulatedPhone';

const MAX_BYTES = 10_000_000;

function complaintOf(issue: v.GenericIssue): string {
  const field = v.getDotPath(issue) ?? 'its content';
  if (issue.type === 'strict_object' && issue.expected === 'never')
    return `${field} is not a field of the format`;
  if (issue.received === 'undefined') return `${field} is missing`;
  return `${field} must be ${issue.type === 'integer' ? 'a whole number' : issue.type === 'non_empty' ? 'some text' : issue.expected}, not ${JSON.stringify(issue.input).slice(0, 60)}`;
}

/** The simulated phone in the file that `--phone` names. */
export function phoneArgument(given: string): SimulatedPhone {
  const path = callerPath(given);
  try {
    const file = statSync(path, { throwIfNoEntry: false });
    if (!file?.isFile()) throw new Error('no such file');
    if (file.size > MAX_BYTES) throw new Error('it is larger than 10 MB');
    const json: unknown = JSON.parse(
      new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path)),
    );
    if (!isFields(json)) throw new Error('it must hold one JSON object');
    const parsed = v.safeParse(simulatedPhoneSchema, json, { abortEarly: true });
    if (!parsed.success) throw new Error(complaintOf(parsed.issues[0]));
    return parsed.output;
  } catch (error) {
    throw new UsageError(`Cannot use --phone "${given}": ${messageOf(error)}.`);
  }
}
