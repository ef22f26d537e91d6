import { headlessServices } from '../../desktop/HeadlessApp';
import { deleteSelected, proposeDeletion } from '../../src/hooks/deletion/deleteSelected';
import { sheetClosed } from '../../src/hooks/deletion/deletionSlice';
import * as review from '../../src/hooks/junk/reviewActions';
import { listCautions } from '../../src/hooks/junk/rules/cautions';
import { allSections, rowsOf } from '../../src/hooks/junk/rules/Findings';
import { pathOf } from '../../src/hooks/junk/rules/JunkItem';
import { isSelected } from '../../src/hooks/junk/rules/Selection';
import { scanForJunk } from '../../src/hooks/junk/scanForJunk';
import { createStore } from '../../src/hooks/store/createStore';

export const testPathOf = item => (item.folder.volume.isPrimary ? '' : 'SD/') + pathOf(item);

/** Uses the app through the same actions as its screens. */
export class Owner {
  static async of(phone, services = {}) {
    const owner = new Owner();
    owner.store = await createStore({ ...headlessServices(phone.storage), ...services });
    return owner;
  }

  get state() {
    return this.store.getState();
  }

  get results() {
    const { junk } = this.state;
    if (junk.phase !== 'review') throw new Error(`No results: ${junk.cause ?? junk.phase}`);
    return junk.results;
  }

  get items() {
    return allSections(this.results.findings).flatMap(rowsOf);
  }

  /** Each row as "reason caution caution", by its path. */
  get rows() {
    const rows = this.items.map(item => [
      testPathOf(item),
      [item.reason, ...listCautions(item.cautions)].join(' '),
    ]);
    const byPath = Object.fromEntries(rows);
    expect(Object.keys(byPath)).toHaveLength(rows.length);
    return byPath;
  }

  get selected() {
    const { selection } = this.state.junk;
    return this.items
      .filter(item => isSelected(selection, item))
      .map(testPathOf)
      .sort();
  }

  item(path) {
    return this.items.find(item => testPathOf(item) === path);
  }

  async scan() {
    await this.store.dispatch(scanForJunk());
    return this;
  }

  tick(...paths) {
    for (const path of paths) this.store.dispatch(review.setTick(this.item(path), true));
  }

  /** Presses "Select all" in every group. */
  selectAll() {
    this.store.dispatch(review.selectAll(allSections(this.results.findings)));
  }

  /** Presses the second button wherever there is one. */
  selectCautioned() {
    this.store.dispatch(review.selectCautioned(allSections(this.results.findings)));
  }

  keepInstead(path) {
    this.store.dispatch(review.keepInstead(this.item(path)));
  }

  openSheet() {
    this.store.dispatch(proposeDeletion());
    return this.state.deletion.plan;
  }

  /** Confirms, and closes the summary. `failed` has each failure's outcome by its path. */
  async delete() {
    this.openSheet();
    await this.store.dispatch(deleteSelected());
    const { summary } = this.state.deletion;
    this.store.dispatch(sheetClosed());
    const failed = summary.failures.map(({ item, outcome }) => [testPathOf(item), outcome]);
    return { ...summary, freed: summary.record.bytesFreed, failed: Object.fromEntries(failed) };
  }
}

/** `count` files, named by `pathAt(index)`. */
export function many(count, pathAt, specAt = () => ({})) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [pathAt(index), specAt(index)]),
  );
}
