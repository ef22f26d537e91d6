import moment from 'moment';
import type { Section } from '../../scan/rules/Section';
import { isPhotoSection, type PhotoSection } from './photoSections';

export interface PhotoDay {
  startMs: number;
  groups: PhotoSection[];
}

/** Each day, followed by its groups. `sections` are newest first. */
export function withDays(sections: readonly Section[]): (PhotoDay | PhotoSection)[] {
  const entries: (PhotoDay | PhotoSection)[] = [];
  let day: PhotoDay | undefined;
  for (const group of sections.filter(isPhotoSection)) {
    if (!day || group.set.takenMs < day.startMs) {
      day = { startMs: moment(group.set.takenMs).startOf('day').valueOf(), groups: [] };
      entries.push(day);
    }
    day.groups.push(group);
    entries.push(group);
  }
  return entries;
}
