/** The ids that have a 1. */
export function idsMarkedIn(marks: Uint8Array): number[] {
  const ids: number[] = [];
  for (let id = 0; id < marks.length; id++) if (marks[id] === 1) ids.push(id);
  return ids;
}

/** Whether each id that has a 1 in `marks` has one in `others` too. */
export function areAllMarkedIn(marks: Uint8Array, others: Uint8Array): boolean {
  if (marks === others) return true;
  for (let id = 0; id < marks.length; id++) if (marks[id] === 1 && others[id] !== 1) return false;
  return true;
}
