import { emptyRecord } from '../../src/hooks/history/rules/CleanupRecord';

export function recordOf(id, finishedMs, bytesFreed) {
  const empty = emptyRecord(id, finishedMs);
  const byCategory = { tempDownload: { count: 2, bytes: bytesFreed } };
  return { ...empty, itemsDeleted: 2, bytesFreed, byCategory, interrupted: false };
}

/** The key-value store of someone who is past onboarding. */
export function savedWith(records = []) {
  return new Map([
    ['launch', JSON.stringify({ version: 2, onboardingDone: true })],
    ['history', JSON.stringify({ version: 3, records })],
  ]);
}
