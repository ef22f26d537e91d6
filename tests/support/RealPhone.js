import mapValues from 'lodash/mapValues';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative } from 'node:path';
import { mountImage } from '../../bench/mountImage';
import { desktopStorage, noSystem } from '../../desktop/engine/desktopStorage';
import { EngineClient } from '../../desktop/engine/EngineClient';
import { spawnEngine } from '../../desktop/engine/spawnEngine';
import { backdateFolders } from '../../desktop/sample/backdateFolders';
import { writePhoneFile } from '../../desktop/sample/writeSparseFile';
import { fileState, FULL_ACCESS, wholeSecondNow } from './fileState';

const NOBODY = 65534;
const { FILE_SYSTEM } = process.env;

/** For a test that needs links, permissions, sparse files or names that a card refuses. */
export const testOffCards = FILE_SYSTEM ? test.skip : test;

/** For a test with gigabytes or thousands of files, which take fusefat many minutes. */
export const testOffFat32 = FILE_SYSTEM === 'fat32' ? test.skip : test;

/** Real files under the real engine. Paths are below internal storage; `SD/` is a card. It starts with full access. */
export class RealPhone {
  #engineExit;

  dialogs = [];
  answerDialog = () => true;
  nowMs = wholeSecondNow();
  home = fs.realpathSync(fs.mkdtempSync(join(tmpdir(), 'cleaner-test-')));
  roots = [join(this.home, 'internal'), join(this.home, 'SD')];

  /** The mounted images, for each volume that has a `fileSystem`. By default both have the one that FILE_SYSTEM names. */
  mounts = [];

  constructor(javaOptions = [], fileSystems = [FILE_SYSTEM, FILE_SYSTEM], sizeBytes = 8e9) {
    this.javaOptions = javaOptions;
    fs.chmodSync(this.home, 0o777);
    this.roots.forEach((root, at) => {
      if (fileSystems[at]) this.mounts[at] = mountImage(fileSystems[at], root, sizeBytes);
      else this.#makeFolder(root);
    });
    this.engine = this.startEngine();
    this.storage = desktopStorage(this.engine, noSystem);
  }

  /** Each has an index of its own. */
  startEngine() {
    // Root ignores permission bits, so nothing could be refused.
    const uid = process.getuid() === 0 ? NOBODY : undefined;
    return new EngineClient({
      connect: ({ onLine, onClose }) => {
        const { roots, javaOptions } = this;
        const options = { jar: process.env.ENGINE_JAR, roots, uid, javaOptions };
        let link;
        this.#engineExit = new Promise(resolve => {
          link = spawnEngine(options, { onLine, onClose: () => resolve(onClose()) });
        });
        return link;
      },
      access: FULL_ACCESS,
      confirmDeletion: async count => this.answerDialog(this.dialogs.push(count) - 1),
      onStopped: () => 'The engine stopped',
    });
  }

  locate(path) {
    return join(this.home, path.startsWith('SD/') ? '' : 'internal', path);
  }

  write(files) {
    for (const [path, spec] of Object.entries(files)) {
      const { content, sizeBytes, modifiedMs } = fileState(path, spec, this.nowMs);
      this.#makeFolder(dirname(this.locate(path)));
      // fusefat can change a file's length only by writing to it.
      if (FILE_SYSTEM === 'fat32') fs.rmSync(this.locate(path), { force: true });
      const start =
        FILE_SYSTEM === 'fat32' ? Buffer.concat([Buffer.from(content)], sizeBytes) : content;
      writePhoneFile(this.locate(path), start, sizeBytes, modifiedMs);
    }
  }

  /** Files with exactly these bytes. */
  writeBytes(files) {
    this.write(mapValues(files, content => ({ content, sizeBytes: Buffer.byteLength(content) })));
  }

  remove(path) {
    fs.rmSync(this.locate(path), { recursive: true });
  }

  clear() {
    for (const root of this.roots)
      for (const name of fs.readdirSync(root)) fs.rmSync(join(root, name), { recursive: true });
  }

  paths() {
    return fs
      .readdirSync(this.home, { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile())
      .map(entry => relative(this.home, join(entry.parentPath, entry.name)))
      .filter(path => /^(internal|SD)\//.test(path))
      .map(path => path.replace(/^internal\//, ''))
      .sort();
  }

  /** Those of internal storage, or with 1 those of the card. */
  folders(volume = 0) {
    return fs
      .readdirSync(this.roots[volume], { recursive: true, withFileTypes: true })
      .filter(entry => entry.isDirectory())
      .map(entry => relative(this.roots[volume], join(entry.parentPath, entry.name)))
      .sort();
  }

  makeFolders(...paths) {
    for (const path of paths) this.#makeFolder(this.locate(path));
  }

  /** Makes each folder as old as the newest file in it. */
  backdateFolders() {
    this.roots.forEach(backdateFolders);
  }

  /** Each file's bytes and date, by its path. */
  contents() {
    return Object.fromEntries(
      this.paths().map(path => [
        path,
        {
          bytes: fs.readFileSync(this.locate(path), 'latin1'),
          modifiedMs: fs.statSync(this.locate(path)).mtimeMs,
        },
      ]),
    );
  }

  /** Overwrites the first bytes in place, as an editor would. */
  edit(path) {
    fs.writeFileSync(this.locate(path), 'edited', { flag: 'r+' });
  }

  protect(folder) {
    fs.chmodSync(this.locate(folder), 0o555);
  }

  ejectCard() {
    if (this.mounts[1]) this.mounts[1].unmount();
    else fs.renameSync(join(this.home, 'SD'), join(this.home, 'ejected'));
  }

  insertCard() {
    if (this.mounts[1]) this.mounts[1].mount();
    else fs.renameSync(join(this.home, 'ejected'), join(this.home, 'SD'));
  }

  async setAccess(change) {
    await this.engine.setAccess(change);
  }

  /** Gives the engine its private folder, in which it keeps its notes and what it has learned. */
  givePrivateFolder() {
    const folder = join(this.home, 'private');
    fs.mkdirSync(folder, { recursive: true });
    fs.chmodSync(folder, 0o777);
    this.restartEngine([...this.javaOptions, `-Dstate=${folder}`]);
  }

  get notes() {
    const folder = join(this.home, 'private/notes');
    return fs.existsSync(folder) ? fs.readdirSync(folder) : [];
  }

  /** Kills it, and resolves once its process has ended. The next call starts another. */
  restartEngine(javaOptions = this.javaOptions) {
    this.javaOptions = javaOptions;
    this.engine.close();
    return this.#engineExit;
  }

  close() {
    this.engine.close();
    this.mounts.forEach(mounted => mounted.unmount());
    execFileSync('chmod', ['-R', 'u+rwX', this.home]);
    fs.rmSync(this.home, { recursive: true });
  }

  /** One in which the engine's user may delete. */
  #makeFolder(folder) {
    if (fs.existsSync(folder)) return;
    this.#makeFolder(dirname(folder));
    fs.mkdirSync(folder);
    if (!this.mounts[Number(folder.startsWith(this.roots[1]))]) fs.chmodSync(folder, 0o777);
  }
}
