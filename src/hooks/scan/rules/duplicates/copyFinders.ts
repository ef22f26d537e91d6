import type { CopyFinder } from '../Finder';

const SMALLEST_FILE_BYTES = 100_000;

export const imageCopyFinder: CopyFinder = {
  takes: ({ kind, sizeBytes }) => kind === 'image' && sizeBytes > 0,
};

export const fileCopyFinder: CopyFinder = {
  takes: ({ kind, sizeBytes }) => kind !== 'image' && sizeBytes >= SMALLEST_FILE_BYTES,
};
