import type { OperationName } from 'storage-module';
import type { Transfer } from './Transfer';

/** A move within a volume is a rename, which reads no byte. A move to another is a copy. */
export const copiesPhotoOrVideo = (name: OperationName, { routes }: Transfer): boolean =>
  routes.some(
    ({ item: { kind, folder }, prefix }) =>
      (kind === 'image' || kind === 'video') &&
      (name === 'copy' || !prefix.startsWith(`${folder.volume.root}/`)),
  );
