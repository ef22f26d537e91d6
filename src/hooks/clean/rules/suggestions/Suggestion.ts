import sortBy from 'lodash/sortBy';
import type { IndexedFile } from '../../../fileIndex/rules/IndexedFile';

/** From what nobody could miss to what only the owner can judge. */
export const TIERS = ['safe', 'binned', 'elsewhere', 'choice'] as const;

export type Tier = (typeof TIERS)[number];

interface SuggestionRow {
  tier: Tier;
  look: { icon: string; tone: string };
  /** It can hold a vault or an only backup, so its card has no checkbox. */
  isChosenInside?: boolean;
}

export const SUGGESTIONS = {
  safe: { tier: 'safe', look: { icon: 'check-all', tone: 'primary' } },
  ownBin: { tier: 'binned', look: { icon: 'delete-restore', tone: 'primary' } },
  systemBin: { tier: 'binned', look: { icon: 'delete-clock-outline', tone: 'cyan' } },
  extraCopies: { tier: 'elsewhere', look: { icon: 'image-multiple-outline', tone: 'violet' } },
  smallerCopies: { tier: 'elsewhere', look: { icon: 'image-size-select-large', tone: 'violet' } },
  unpackedArchives: { tier: 'elsewhere', look: { icon: 'folder-zip-outline', tone: 'clay' } },
  oldChatBackups: { tier: 'elsewhere', look: { icon: 'backup-restore', tone: 'olive' } },
  retakes: { tier: 'choice', look: { icon: 'camera-burst', tone: 'violet' } },
  darkShots: { tier: 'choice', look: { icon: 'brightness-3', tone: 'violet' } },
  chatVideos: { tier: 'choice', look: { icon: 'message-video', tone: 'rose' } },
  chatImages: { tier: 'choice', look: { icon: 'message-image-outline', tone: 'violet' } },
  chatVoiceNotes: { tier: 'choice', look: { icon: 'microphone-message', tone: 'cyan' } },
  chatDocuments: { tier: 'choice', look: { icon: 'message-text-outline', tone: 'blue' } },
  screenshots: { tier: 'choice', look: { icon: 'cellphone-screenshot', tone: 'violet' } },
  podcasts: { tier: 'choice', look: { icon: 'podcast', tone: 'cyan' } },
  oldDownloads: {
    tier: 'choice',
    look: { icon: 'download-outline', tone: 'blue' },
    isChosenInside: true,
  },
  forgottenFolders: {
    tier: 'choice',
    look: { icon: 'folder-clock-outline', tone: 'clay' },
    isChosenInside: true,
  },
  appLeftovers: { tier: 'choice', look: { icon: 'broom', tone: 'olive' } },
  idleApps: { tier: 'choice', look: { icon: 'sleep', tone: 'green' }, isChosenInside: true },
} as const satisfies Record<string, SuggestionRow>;

export type SuggestionId = keyof typeof SUGGESTIONS;

/** One thing that could go. A file is in one at most. */
export interface Suggestion {
  id: Exclude<SuggestionId, 'idleApps'>;
  /** It stays the same from scan to scan. */
  key: string;
  /** The chat app that it is of, or the folder if it is one of the forgotten ones. */
  subject: string | null;
  files: readonly IndexedFile[];
  bytes: number;
  /** For one that goes by age. */
  ageDays: number | null;
  /** The forgotten folders, one by one. */
  parts: readonly Suggestion[];
}

export function hasCheckbox({ id, subject }: Suggestion): boolean {
  const row: SuggestionRow = SUGGESTIONS[id];
  return !row.isChosenInside || subject !== null;
}

export const inTierOrder = <Card extends { id: SuggestionId; bytes: number }>(
  cards: readonly Card[],
): Card[] =>
  sortBy(
    cards,
    card => TIERS.indexOf(SUGGESTIONS[card.id].tier),
    card => -card.bytes,
  );

/** Each with only its files on internal storage. */
export function onInternalStorage(suggestions: readonly Suggestion[]): Suggestion[] {
  const narrowed = suggestions.map(suggestion => {
    const files = suggestion.files.filter(file => file.folder.volume.isPrimary);
    if (files.length === suggestion.files.length) return suggestion;
    const bytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
    return { ...suggestion, files, bytes, parts: onInternalStorage(suggestion.parts) };
  });
  return inTierOrder(
    narrowed.filter((each, at) => each.files.length > 0 || each === suggestions[at]),
  );
}
