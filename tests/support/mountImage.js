import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';

/** The files belong to the engine's user, who could not set their dates otherwise. */
const OPTIONS = 'allow_other,umask=0,uid=65534';

const run = (command, ...args) =>
  execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe' }).trim();

/** Formats an image as `exfat` or `fat32`, and mounts it at `folder` through FUSE. It needs root. */
export function mountImage(fileSystem, folder, sizeBytes) {
  const image = `${folder}.img`;
  fs.writeFileSync(image, '');
  fs.truncateSync(image, sizeBytes);
  const isExfat = fileSystem === 'exfat';
  if (isExfat) run('mkfs.exfat', image);
  else run('mkfs.fat', '-F', '32', image);
  let device = null;

  function mount() {
    fs.mkdirSync(folder, { recursive: true });
    device = isExfat ? run('losetup', '--find', '--show', image) : image;
    if (isExfat) run('mount.exfat-fuse', '-o', OPTIONS, device, folder);
    else run('fusefat', '-o', `rw+,${OPTIONS}`, device, folder);
  }

  function unmount() {
    if (device === null) return;
    if (spawnSync('umount', [folder]).status !== 0) run('umount', '--lazy', folder);
    if (isExfat) run('losetup', '--detach', device);
    fs.rmdirSync(folder);
    device = null;
  }

  /** Its driver dies with whatever it has not written yet. */
  function pull() {
    run('pkill', '-KILL', '-f', `${device} ${folder}$`);
    unmount();
  }

  mount();
  return { mount, unmount, pull };
}
