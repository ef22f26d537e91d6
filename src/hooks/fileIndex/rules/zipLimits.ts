import type { ZipLimits } from 'storage-module';

/** No archive with a larger directory is opened. */
export const ZIP_LIMITS: ZipLimits = { maxEntries: 100_000, maxDirectoryBytes: 32_000_000 };
