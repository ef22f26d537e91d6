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
  hasUsageAccess = false;
  appList = { apps: [], keyboards: [], launchers: [] };
  usage = [];
  /** By package. Any other app's size is withheld. */
  appSizes = {};

  constructor() {
    super();
    const storage = desktopStorage(this.engine, {
      ...noSystem,
      requestMediaAccess: () => this.setAccess(this.mediaAnswer),
      openSettings: async page => this.openedPages.push(page) > 0,
      getVitals: async () => JSON.stringify(this.vitals),
      hasUsageAccess: async () => this.hasUsageAccess,
      listApps: async () => JSON.stringify(this.appList),
      readUsage: async (_, fromMs) =>
        JSON.stringify(this.usage.filter(({ periodStartMs }) => periodStartMs >= fromMs)),
      readAppSize: async name => JSON.stringify(this.appSizes[name]),
      openAppInfo: async name => this.openedPages.push(name) > 0,
      clearAppCaches: async () => this.openedPages.push('caches') > 0,
      openPath: path => this.openedFiles.push(this.#below(path)) > 0,
      sharePaths: (paths, type) =>
        this.sharedFiles.push([paths.map(path => this.#below(path)), type]) > 0,
    });
    this.storage = {
      ...storage,
      keepScreenOn: isOn => (this.isScreenKeptOn = isOn),
      getVolumes: async () => (await storage.getVolumes()).map(volume => this.#halfFull(volume)),
      readInstaller: async (...file) =>
        this.installers.get(this.#below(await this.engine.pathOf(...file))) ?? null,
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
