/** The ids that have a 1. */
export function idsMarkedIn(marks: Uint8Array): number[] {
  const ids: number[] = [];
  for (let id = 0, count = marks.length; id < count; id++) if (marks[id] === 1) ids.push(id);
  return ids;
}

/** Whether each id that has a 1 in `marks` has one in `others` too. */
export function areAllMarkedIn(marks: Uint8Array, others: Uint8Array): boolean {
  for (let id = 0, count = marks === others ? 0 : marks.length; id < count; id++)
    if (marks[id] === 1 && others[id] !== 1) return false;
  return true;
}
