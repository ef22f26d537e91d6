import { headlessServices } from '../../desktop/HeadlessApp';
import { carryOutDeletion } from '../../src/hooks/deletion/carryOutDeletion';
import { sheetClosed } from '../../src/hooks/deletion/deletionSlice';
import { listCautions } from '../../src/hooks/deletion/rules/cautions';
import { refreshIndex } from '../../src/hooks/fileIndex/refreshIndex';
import { pathOf } from '../../src/hooks/fileIndex/rules/IndexedFile';
import { deleteFiles } from '../../src/hooks/files/deleteFiles';
import { keptCopyChosen } from '../../src/hooks/junk/junkSlice';
import * as review from '../../src/hooks/junk/reviewActions';
import { allSections, rowsOf } from '../../src/hooks/junk/rules/Findings';
import { scanForJunk } from '../../src/hooks/junk/scanForJunk';
import { isSelected } from '../../src/hooks/selection/rules/Selection';
import { ticksSet } from '../../src/hooks/selection/selectionReducer';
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
    const { scan, results } = this.state.clean;
    if (!results) throw new Error(`No results: ${scan.cause ?? scan.phase}`);
    return results;
  }

  get index() {
    return this.state.fileIndex.index;
  }

  /** Every file of the index, by its path. */
  get files() {
    return Object.fromEntries(this.index.present.files.map(file => [testPathOf(file), file]));
  }

  async refresh() {
    await this.store.dispatch(refreshIndex());
    return this;
  }

  /** As Files would, after the confirm. */
  deleteInFiles(paths, folderIds) {
    const { files } = this;
    this.store.dispatch(
      deleteFiles(
        paths.map(path => files[path]),
        folderIds,
      ),
    );
    return this.confirm();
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
    const { selection } = this.state.clean;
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
    const files = paths.map(path => this.item(path)).filter(item => item.reason !== 'keptCopy');
    this.store.dispatch(ticksSet({ tab: 'clean', files, isTicked: true }));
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
    this.store.dispatch(keptCopyChosen(this.item(path)));
  }

  openSheet() {
    this.store.dispatch(review.deleteSelected());
    return this.state.deletion.plan;
  }

  delete() {
    this.openSheet();
    return this.confirm();
  }

  /** Confirms, and closes the summary. `failed` has each failure's outcome by its path. */
  async confirm() {
    await this.store.dispatch(carryOutDeletion());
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
