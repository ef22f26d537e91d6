/** The tabs and pages from which files can go. */
export const ORIGINS = ['clean', 'files', 'safety', 'bin'] as const;

export type Origin = (typeof ORIGINS)[number];
