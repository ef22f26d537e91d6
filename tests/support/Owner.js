import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import { headlessServices } from '../../desktop/HeadlessApp';
import { deleteFromBin, restore } from '../../src/hooks/bin/binActions';
import { binEntriesOf } from '../../src/hooks/bin/rules/BinEntry';
import { carryOutDeletion } from '../../src/hooks/deletion/carryOutDeletion';
import { deleteFiles } from '../../src/hooks/deletion/deleteFiles';
import { sheetClosed } from '../../src/hooks/deletion/deletionSlice';
import { listCautions } from '../../src/hooks/deletion/rules/cautions';
import { refreshIndex } from '../../src/hooks/fileIndex/refreshIndex';
import { pathOf } from '../../src/hooks/fileIndex/rules/IndexedFile';
import { atOnce } from '../../src/hooks/fileIndex/rules/Work';
import { keptCopyChosen } from '../../src/hooks/junk/junkSlice';
import * as review from '../../src/hooks/junk/reviewActions';
import { allSections, rowsOf } from '../../src/hooks/junk/rules/Findings';
import { scanForJunk } from '../../src/hooks/junk/scanForJunk';
import { keep, proposeKeeping } from '../../src/hooks/kept/keepActions';
import { selectFindings } from '../../src/hooks/safety/keptFindingsSlice';
import { reviewFiles } from '../../src/hooks/safety/reviewFiles';
import { isSelected } from '../../src/hooks/selection/rules/Selection';
import { selectionCleared, ticksSet } from '../../src/hooks/selection/selectionReducer';
import { tickMany } from '../../src/hooks/selection/tickMany';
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
  deleteInFiles(paths, folderIds, action) {
    const { files } = this;
    this.store.dispatch(
      deleteFiles(
        paths.map(path => files[path]),
        folderIds,
      ),
    );
    return this.confirm(action);
  }

  binInFiles(...paths) {
    return this.deleteInFiles(paths, [], 'bin');
  }

  /** The bin's files, oldest move first. */
  get binned() {
    const entries = atOnce(binEntriesOf(this.index));
    return sortBy(entries, 'modifiedMs', 'name').map(entry => entry.file);
  }

  async restore(files = this.binned) {
    await this.store.dispatch(restore(files));
    return this.closeSummary();
  }

  deleteFromBin(files = this.binned) {
    this.store.dispatch(deleteFromBin(files));
    return this.confirm();
  }

  /** Puts files on the Keep list, or with `inFolders` the folders that they lie in. */
  async keep(paths, inFolders = false) {
    const { files } = this;
    this.store.dispatch(
      proposeKeeping(
        'files',
        paths.map(path => files[path]),
      ),
    );
    await this.store.dispatch(keep(this.state.keepSheet.choices.at(inFolders ? -1 : 0)));
  }

  /** Select all, on a list of every file. Returns what is selected then. */
  selectAllInFiles() {
    const { files } = this.index.present;
    this.store.dispatch(selectionCleared('files'));
    this.store.dispatch(tickMany('files', files));
    return files
      .filter(file => isSelected(this.state.files.selection, file))
      .map(testPathOf)
      .sort();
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

  async review() {
    await this.store.dispatch(reviewFiles());
    return this;
  }

  /** Each listed finding as "level evidence evidence", by its path. */
  get findings() {
    const rows = selectFindings(this.state).pending.map(({ file, riskLevel, evidence }) => [
      testPathOf(file),
      [riskLevel, ...evidence.map(each => each.type)].join(' '),
    ]);
    return Object.fromEntries(rows);
  }

  get unchecked() {
    return pickBy(mapValues(this.state.safety.results.unchecked, 'length'));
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

  keepOriginals() {
    this.store.dispatch(review.keepOriginals(['duplicateImage', 'duplicateFile']));
  }

  keepInstead(path) {
    this.store.dispatch(keptCopyChosen(this.item(path)));
  }

  openSheet() {
    this.store.dispatch(review.deleteSelected());
    return this.state.deletion.plan;
  }

  delete(action) {
    this.openSheet();
    return this.confirm(action);
  }

  /** Confirms, and closes the summary. `failed` has each failure's outcome by its path. */
  async confirm(action) {
    await this.store.dispatch(carryOutDeletion(action));
    return this.closeSummary();
  }

  closeSummary() {
    const { summary } = this.state.deletion;
    this.store.dispatch(sheetClosed());
    const failed = summary.failures.map(({ item, outcome }) => [testPathOf(item), outcome]);
    return { ...summary, freed: summary.record?.bytesFreed, failed: Object.fromEntries(failed) };
  }
}

/** `count` files, named by `pathAt(index)`. */
export function many(count, pathAt, specAt = () => ({})) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [pathAt(index), specAt(index)]),
  );
}
