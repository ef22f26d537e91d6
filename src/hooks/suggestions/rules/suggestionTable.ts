import sortBy from 'lodash/sortBy';
import type { EvidenceKind } from '../../operations/rules/evidence';
import type { Finder } from './Finder';
import { findAlbumCopies, findExtraCopies } from './finders/copies';
import { findForgottenFolders } from './finders/forgottenFolders';
import { findAppLeftovers, findOldChatBackups, findSafe } from './finders/junk';
import { findOwnBin, findSystemBin } from './finders/bins';
import { findOldDownloads, findPodcasts, findScreenshots, oldChatFiles } from './finders/oldFiles';
import { findDarkShots, findRetakes, findSmallerCopies } from './finders/photos';
import { findUnpackedArchives } from './finders/unpackedArchives';

/** Each is a promise, from "nobody could miss it" to none at all. */
export const TIERS = ['safe', 'elsewhere', 'binned', 'lesser', 'choice'] as const;

export type Tier = (typeof TIERS)[number];

type SuggestionRow = {
  look: { icon: string; tone: string };
  /** Null for the idle apps, which are no files. */
  find: Finder | null;
  /** Its card has no checkbox. */
  isChosenInside?: boolean;
  /** Its list starts as a grid. */
  isPictorial?: boolean;
} & (
  | {
      tier: 'elsewhere' | 'lesser';
      /** It takes only files with this evidence, which the guard checks directly before each of them goes. */
      mustStay: EvidenceKind;
    }
  | { tier: 'safe' | 'binned' | 'choice'; mustStay: EvidenceKind | null }
);

/** Every suggestion. A file goes to the first that takes it, and its evidence then to none. */
export const SUGGESTIONS = {
  unpackedArchives: {
    tier: 'elsewhere',
    look: { icon: 'folder-zip-outline', tone: 'clay' },
    find: findUnpackedArchives,
    mustStay: 'unpacked',
  },
  safe: {
    tier: 'safe',
    look: { icon: 'check-all', tone: 'primary' },
    find: findSafe,
    mustStay: null,
  },
  extraCopies: {
    tier: 'elsewhere',
    look: { icon: 'image-multiple-outline', tone: 'violet' },
    find: findExtraCopies,
    mustStay: 'identical',
    isPictorial: true,
  },
  ownBin: {
    tier: 'binned',
    look: { icon: 'delete-restore', tone: 'primary' },
    find: findOwnBin,
    mustStay: null,
  },
  systemBin: {
    tier: 'binned',
    look: { icon: 'delete-clock-outline', tone: 'cyan' },
    find: findSystemBin,
    mustStay: null,
  },
  smallerCopies: {
    tier: 'lesser',
    look: { icon: 'image-size-select-large', tone: 'violet' },
    find: findSmallerCopies,
    mustStay: 'similar',
  },
  oldChatBackups: {
    tier: 'lesser',
    look: { icon: 'backup-restore', tone: 'olive' },
    find: findOldChatBackups,
    mustStay: 'newerBackups',
  },
  albumCopies: {
    tier: 'choice',
    look: { icon: 'folder-multiple-image', tone: 'violet' },
    find: findAlbumCopies,
    mustStay: 'identical',
    isChosenInside: true,
  },
  retakes: {
    tier: 'choice',
    look: { icon: 'camera-burst', tone: 'violet' },
    find: findRetakes,
    mustStay: 'similar',
  },
  darkShots: {
    tier: 'choice',
    look: { icon: 'brightness-3', tone: 'violet' },
    find: findDarkShots,
    mustStay: null,
    isPictorial: true,
  },
  appLeftovers: {
    tier: 'choice',
    look: { icon: 'broom', tone: 'olive' },
    find: findAppLeftovers,
    mustStay: null,
  },
  chatVideos: {
    tier: 'choice',
    look: { icon: 'message-video', tone: 'rose' },
    find: oldChatFiles('videos'),
    mustStay: null,
    isPictorial: true,
  },
  chatImages: {
    tier: 'choice',
    look: { icon: 'message-image-outline', tone: 'violet' },
    find: oldChatFiles('images'),
    mustStay: null,
    isPictorial: true,
  },
  chatVoiceNotes: {
    tier: 'choice',
    look: { icon: 'microphone-message', tone: 'cyan' },
    find: oldChatFiles('voice'),
    mustStay: null,
  },
  chatDocuments: {
    tier: 'choice',
    look: { icon: 'message-text-outline', tone: 'blue' },
    find: oldChatFiles('documents'),
    mustStay: null,
  },
  screenshots: {
    tier: 'choice',
    look: { icon: 'cellphone-screenshot', tone: 'violet' },
    find: findScreenshots,
    mustStay: null,
    isPictorial: true,
  },
  podcasts: {
    tier: 'choice',
    look: { icon: 'podcast', tone: 'cyan' },
    find: findPodcasts,
    mustStay: null,
  },
  oldDownloads: {
    tier: 'choice',
    look: { icon: 'download-outline', tone: 'blue' },
    find: findOldDownloads,
    mustStay: null,
    isChosenInside: true,
  },
  forgottenFolders: {
    tier: 'choice',
    look: { icon: 'folder-clock-outline', tone: 'clay' },
    find: findForgottenFolders,
    mustStay: null,
    isChosenInside: true,
  },
  idleApps: {
    tier: 'choice',
    look: { icon: 'sleep', tone: 'green' },
    find: null,
    mustStay: null,
    isChosenInside: true,
  },
} as const satisfies Record<string, SuggestionRow>;

export type SuggestionId = keyof typeof SUGGESTIONS;

export const SUGGESTION_IDS = Object.keys(SUGGESTIONS) as SuggestionId[];

export const rowOfSuggestion = (id: SuggestionId): SuggestionRow => SUGGESTIONS[id];

/** What "Select what loses nothing" takes. */
export const losesNothing = ({ id }: { id: SuggestionId }): boolean =>
  SUGGESTIONS[id].tier === 'safe' || SUGGESTIONS[id].tier === 'elsewhere';

export const inTierOrder = <Card extends { id: SuggestionId; bytes: number }>(
  cards: readonly Card[],
): Card[] =>
  sortBy(
    cards,
    card => TIERS.indexOf(SUGGESTIONS[card.id].tier),
    card => -card.bytes,
  );
