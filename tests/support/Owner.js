import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import { headlessServices, untilSettled } from '../../desktop/HeadlessApp';
import { createStore } from '../../src/hooks/app/createStore';
import { deleteFromBin, restore } from '../../src/hooks/bin/binActions';
import { binEntriesOf } from '../../src/hooks/bin/rules/BinEntry';
import * as clean from '../../src/hooks/clean/cleanActions';
import { findSimilar } from '../../src/hooks/similar/findSimilar';
import { allSections, rowsOf } from '../../src/hooks/scan/rules/Section';
import {
  losesNothing,
  SUGGESTIONS,
  TIERS,
} from '../../src/hooks/suggestions/rules/suggestionTable';
import { keptCopyChosen } from '../../src/hooks/clean/cleanSlice';
import { clearSelection } from '../../src/hooks/selection/clearSelection';
import { scanFiles } from '../../src/hooks/clean/scanFiles';
import { refreshIndex } from '../../src/hooks/fileIndex/refreshIndex';
import { presentFolders } from '../../src/hooks/fileIndex/rules/FileIndex';
import { pathOf } from '../../src/hooks/fileIndex/rules/IndexedFile';
import { keep, proposeKeeping } from '../../src/hooks/keepList/keepActions';
import { closeSheet, confirm } from '../../src/hooks/operations/confirmSheet';
import { deleteFiles } from '../../src/hooks/operations/deleteFiles';
import * as filing from '../../src/hooks/operations/filing/filingActions';
import { filesAndFolders } from '../../src/hooks/operations/transfer/rules/FilesAndFolders';
import { selectKeepList } from '../../src/hooks/keepList/keepListSlice';
import { readNotesOfEarlierRuns } from '../../src/hooks/operations/notes/noteActions';
import { goOn } from '../../src/hooks/operations/notes/settleNote';
import { makeFolder } from '../../src/hooks/operations/folderOperations';
import { undo } from '../../src/hooks/operations/undo/undo';
import { listCautions } from '../../src/hooks/operations/rules/cautions';
import { selectFindings } from '../../src/hooks/safety/acceptedFindingsSlice';
import { reviewFiles } from '../../src/hooks/safety/reviewFiles';
import { isSelected } from '../../src/hooks/selection/rules/Selection';
import { ticksSet } from '../../src/hooks/selection/selectionReducer';
import { tickMany } from '../../src/hooks/selection/tickMany';
import { atOnce } from '../../src/hooks/work/rules/Work';

export const testPathOf = item => (item.folder.volume.isPrimary ? '' : 'SD/') + pathOf(item);

/** Uses the app through the same actions as its screens. */
export class Owner {
  static async of(phone, services = {}) {
    const owner = new Owner();
    owner.store = await createStore({ ...headlessServices(phone.storage), ...services });
    return owner;
  }

  /** As the app starts: it reads its notes, and the Dashboard has the files listed. */
  static async starting(phone, services) {
    const owner = await Owner.of(phone, services);
    await owner.does(readNotesOfEarlierRuns());
    return owner.refresh();
  }

  get state() {
    return this.store.getState();
  }

  get results() {
    const [job, results] = [this.state.work.jobs.scan, this.state.clean.results];
    if (!results) throw new Error(`No results: ${job.cause ?? job.phase}`);
    return results;
  }

  /** Does something, and waits until every tab has caught up with it. */
  async does(action) {
    await this.store.dispatch(action);
    await this.store.dispatch(untilSettled());
    return this;
  }

  /** Waits until all that it has to save is saved. */
  saves() {
    return this.does((_, __, { savedData }) => savedData.flush());
  }

  get index() {
    return this.state.fileIndex.index;
  }

  /** Every file of the index, by its path. */
  get files() {
    return Object.fromEntries(this.index.present.files.map(file => [testPathOf(file), file]));
  }

  refresh() {
    return this.does(refreshIndex());
  }

  /** As Files would, after the confirm. */
  deleteInFiles(paths, folderIds = [], name) {
    const { files } = this;
    this.store.dispatch(
      deleteFiles(
        paths.map(path => files[path]),
        folderIds.map(id => this.index.folders[id]),
      ),
    );
    return this.confirm(name);
  }

  binInFiles(...paths) {
    return this.deleteInFiles(paths, [], 'bin');
  }

  /** Every folder of the index, by its path with a slash at the end. The volumes are `/` and `SD/`. */
  get folders() {
    const entries = [...presentFolders(this.index).values()].map(folder => [
      testPathOf({ folder, name: '' }) || '/',
      folder,
    ]);
    return Object.fromEntries(entries);
  }

  /** A path that ends in a slash is a folder's. */
  choose(paths) {
    const { files, folders } = this;
    return filesAndFolders(
      'files',
      paths.flatMap(path => files[path] ?? []),
      paths.flatMap(path => folders[path] ?? []),
    );
  }

  /** Resolves to the summary, which stays open, or to `{ clashes }`. */
  async transfer(name, paths, destination, onClash) {
    this.closeSheet();
    const clashes = await this.store.dispatch(
      filing.transferTo(name, this.choose(paths), this.folders[destination], onClash),
    );
    await this.does(untilSettled());
    return clashes ? { clashes } : this.summary;
  }

  move(...what) {
    return this.transfer('move', ...what);
  }

  copy(...what) {
    return this.transfer('copy', ...what);
  }

  async rename(path, name, takesCompanions = true) {
    this.closeSheet();
    return (await this.does(filing.renameTo({ ...this.choose([path]), takesCompanions }, name)))
      .summary;
  }

  async makeFolder(parent, name) {
    const outcome = await this.store.dispatch(makeFolder(this.folders[parent], name));
    await this.does(untilSettled());
    return outcome;
  }

  /** The latest move or rename whose summary has closed. */
  get undoable() {
    return this.state.undoable[0];
  }

  /** What the app says of an operation that was cut short, once it has settled that. */
  async settled() {
    this.closeSheet();
    await this.does(untilSettled());
    const { note, ...counts } = this.state.notes.settled ?? {};
    return note ? { name: note.name, ...counts } : null;
  }

  async goOn() {
    return (await this.does(goOn())).closeSummary();
  }

  /** The paths of the files that the Keep list covers. */
  get keptPaths() {
    return this.index.present.files.filter(selectKeepList(this.state).has).map(testPathOf).sort();
  }

  async undo(run) {
    return (await this.does(undo(run))).closeSummary();
  }

  /** The bin's files, oldest move first. */
  get binned() {
    const entries = atOnce(binEntriesOf(this.index));
    return sortBy(entries, 'modifiedMs', 'name').map(entry => entry.file);
  }

  async restore(files = this.binned) {
    await this.does(restore(files));
    return this.closeSummary();
  }

  deleteFromBin(files = this.binned) {
    this.store.dispatch(deleteFromBin(files));
    return this.confirm();
  }

  /** Puts files on the Keep list, or with `inFolders` the folders that they lie in. */
  async keep(paths, inFolders = false) {
    const { files } = this;
    this.store.dispatch(proposeKeeping(paths.map(path => files[path])));
    await this.store.dispatch(keep(this.state.keepSheet.choices.at(inFolders ? -1 : 0)));
  }

  /** Select all, on a list of every file. Returns what is selected then. */
  selectAllInFiles() {
    const { files } = this.index.present;
    this.store.dispatch(clearSelection('files'));
    this.store.dispatch(tickMany('files', files));
    return files
      .filter(file => isSelected(this.state.files.selection, file))
      .map(testPathOf)
      .sort();
  }

  /** The best of similar photos can be in a duplicate group too, and is then listed as that group's. */
  get items() {
    const rows = allSections(this.results.sections).flatMap(rowsOf);
    const copyIds = new Set(
      rows.filter(row => row.category === 'duplicateImage').map(row => row.id),
    );
    return rows.filter(
      row => !(row.category === 'similarPhoto' && row.reason === 'keptCopy' && copyIds.has(row.id)),
    );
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

  get cards() {
    return this.state.clean.suggestions;
  }

  /** The paths of each suggestion, by its key. */
  get suggested() {
    return Object.fromEntries(
      this.cards.map(({ key, files }) => [key, files.map(testPathOf).sort()]),
    );
  }

  /** Ticks every card, or those of some tiers. */
  tickCards(tiers = TIERS) {
    for (const { id, files } of this.cards)
      if (tiers.includes(SUGGESTIONS[id].tier)) this.store.dispatch(tickMany('clean', files));
  }

  /** Presses "Select what loses nothing". */
  selectWhatLosesNothing() {
    this.store.dispatch(
      tickMany(
        'clean',
        this.cards.filter(losesNothing).flatMap(card => card.files),
      ),
    );
  }

  closeSheet() {
    this.store.dispatch(closeSheet());
  }

  findSimilar() {
    return this.does(findSimilar());
  }

  get similar() {
    return this.state.clean.choices.similar;
  }

  /** Each as "kind: best > other, other". */
  get photoGroups() {
    const pathAt = id => testPathOf(this.index.byId[id]);
    return this.similar.groups
      .map(
        ({ kind, bestId, otherIds }) =>
          `${kind}: ${pathAt(bestId)} > ${otherIds.map(pathAt).sort().join(', ')}`,
      )
      .sort();
  }

  review() {
    return this.does(reviewFiles());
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

  scan() {
    return this.does(scanFiles());
  }

  tick(...paths) {
    const files = paths.map(path => this.item(path)).filter(item => item.reason !== 'keptCopy');
    this.store.dispatch(ticksSet({ tab: 'clean', files, isTicked: true }));
  }

  /** Presses "Select all" in every group. */
  selectAll() {
    this.store.dispatch(clean.selectAll(allSections(this.results.sections)));
  }

  /** Presses the second button wherever there is one. */
  selectCautioned() {
    this.store.dispatch(clean.selectCautioned(allSections(this.results.sections)));
  }

  /** Taps the chip "Originals". */
  keepOriginals() {
    this.store.dispatch(clean.chooseKeepRule('originals'));
  }

  keepInstead(path) {
    const copy = this.item(path);
    const group = allSections(this.results.sections).find(({ items }) => items.includes(copy));
    this.store.dispatch(keptCopyChosen({ group, copy }));
  }

  openSheet() {
    this.store.dispatch(clean.deleteSelected());
    return this.state.operation.plan;
  }

  delete(name) {
    this.openSheet();
    return this.confirm(name);
  }

  /** Confirms, and closes the summary. `failed` has each failure's outcome by its path. */
  async confirm(name = 'delete') {
    await this.does(confirm(name));
    return this.closeSummary();
  }

  closeSummary() {
    const { summary } = this;
    this.closeSheet();
    return summary;
  }

  get summary() {
    const { run } = this.state.operation;
    const { record, untouchedCount } = run;
    const failed = run.failures.map(({ item, outcome }) => [testPathOf(item), outcome]);
    return {
      ...run,
      record,
      untouchedCount,
      renamedCount: run.renames.length,
      freed: record?.bytesFreed,
      failed: Object.fromEntries(failed),
    };
  }
}
