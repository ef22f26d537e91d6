import type { Folder } from '../../fileIndex/rules/Folder';

/** Reasons for "Select all" to leave a row out: a row has none only where a rule calls it safe. They are bit flags, as a scan can list a million rows. */
export const CAUTION = {
  onKeepList: 1024,
  favourite: 8192,
  personal: 1,
  recent: 2,
  update: 4,
  backup: 8,
  synced: 16,
  appOwned: 32,
  original: 64,
  location: 128,
  inSet: 256,
  restorable: 512,
  filed: 2048,
  unsaved: 4096,
  similar: 16384,
} as const;

export type Caution = keyof typeof CAUTION;

export const CAUTIONS = Object.keys(CAUTION) as Caution[];

export function hasCaution(cautions: number, caution: Caution): boolean {
  return (cautions & CAUTION[caution]) !== 0;
}

export function listCautions(cautions: number): Caution[] {
  return CAUTIONS.filter(caution => hasCaution(cautions, caution));
}

/** The cautions that every row in this folder carries. */
export function cautionsOfPlace(folder: Folder): number {
  return (
    (folder.isSynced ? CAUTION.synced : 0) | (folder.area === 'appMedia' ? CAUTION.appOwned : 0)
  );
}
