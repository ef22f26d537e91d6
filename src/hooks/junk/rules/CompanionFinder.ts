import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { eachOf, type Work } from '../../fileIndex/rules/Work';

type Beside = Map<string, number[]>;

function add(beside: Beside, key: string, id: number): void {
  const ids = beside.get(key);
  if (ids) ids.push(id);
  else beside.set(key, [id]);
}

/** The same for a file and its companions, and far cheaper to look up than they are. */
function startOf(name: string): string {
  const dot = name.indexOf('.');
  return (dot < 0 ? name : name.slice(0, dot)).toLowerCase();
}

/**
 * Finds the files that have a companion: one beside them with the same name up to the last dot, such as a live photo's
 * video, or with their name plus an ending, such as a sidecar.
 */
export class CompanionFinder {
  readonly foundIds = new Set<number>();
  private readonly folders = new Map<number, { byStem: Beside; byName: Beside }>();

  private readonly starts = new Set<string>();

  lookFor({ id, folder, name }: IndexedFile): void {
    this.starts.add(startOf(name));
    const wanted = this.folders.get(folder.id) ?? { byStem: new Map(), byName: new Map() };
    this.folders.set(folder.id, wanted);
    const lowerName = name.toLowerCase();
    add(wanted.byStem, lowerName.slice(0, lowerName.lastIndexOf('.')), id);
    add(wanted.byName, lowerName, id);
  }

  /** Call with every file of the listing, once all that are looked for have been named. */
  *search(files: readonly IndexedFile[]): Work<void> {
    const { starts } = this;
    if (starts.size > 0)
      yield* eachOf(files, file => starts.has(startOf(file.name)) && this.see(file));
  }

  private see({ id, folder, name }: IndexedFile): void {
    const wanted = this.folders.get(folder.id);
    if (!wanted) return;
    const lowerName = name.toLowerCase();
    const lastDot = lowerName.lastIndexOf('.');
    const found = (other: number): unknown => other === id || this.foundIds.add(other);
    wanted.byStem.get(lastDot < 0 ? lowerName : lowerName.slice(0, lastDot))?.forEach(found);
    for (let dot = lastDot; dot > 0; dot = lowerName.lastIndexOf('.', dot - 1)) {
      wanted.byName.get(lowerName.slice(0, dot))?.forEach(found);
    }
  }
}
