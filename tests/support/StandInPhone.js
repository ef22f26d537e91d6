import fs from 'node:fs';
import { relative } from 'node:path';
import sumBy from 'lodash/sumBy';
import { desktopStorage, noSystem } from '../../desktop/engine/desktopStorage';
import { RealPhone } from './RealPhone';

/** A real phone with fixed answers for what a computer lacks: installed apps, a battery, system pages. */
export class StandInPhone extends RealPhone {
  openedPages = [];
  openedFiles = [];
  /** The paths and the type of each share. */
  sharedFiles = [];
  /** What Android says of an installer, by its path. */
  installers = new Map();
  /** What the owner grants in the media dialog. */
  mediaAnswer = {};
  vitals = { battery: { temperatureC: 31.5, health: 'good' }, ramAvailableBytes: 3e9 };
  isScreenKeptOn = false;

  constructor() {
    super();
    const storage = desktopStorage(this.engine, {
      ...noSystem,
      requestMediaAccess: () => this.setAccess(this.mediaAnswer),
      openSettings: async page => this.openedPages.push(page) > 0,
      getVitals: async () => JSON.stringify(this.vitals),
      openPath: path => this.openedFiles.push(this.#below(path)) > 0,
      sharePaths: (paths, type) =>
        this.sharedFiles.push([paths.map(path => this.#below(path)), type]) > 0,
    });
    this.storage = {
      ...storage,
      keepScreenOn: isOn => (this.isScreenKeptOn = isOn),
      getVolumes: async () => (await storage.getVolumes()).map(volume => this.#halfFull(volume)),
      readInstaller: async (...file) =>
        this.installers.get(this.#below(JSON.parse(await this.engine.call('pathOf', ...file)))) ??
        null,
    };
  }

  #below(path) {
    return relative(this.home, path).replace(/^internal\//, '');
  }

  /** Half of a volume is in use before any file is written. */
  #halfFull(volume) {
    const totalBytes = volume.isPrimary ? 64e9 : 16e9;
    const paths = this.paths().filter(path => path.startsWith('SD/') !== volume.isPrimary);
    const fileBytes = sumBy(paths, path => fs.statSync(this.locate(path)).size);
    return { ...volume, totalBytes, freeBytes: totalBytes / 2 - fileBytes };
  }
}
