import { byPath, type IndexedFile } from '../../fileIndex/rules/IndexedFile';
import type { Content } from './content';

export const INDICATORS = [
  'disguisedExtension',
  'unreadableInstaller',
  'noSigningIdentity',
  'riskyPermissionCombo',
  'unsafeExecutableType',
] as const;
export type Indicator = (typeof INDICATORS)[number];

/** Highest first. */
const RISK_LEVELS = ['high', 'medium', 'low'] as const;
export type RiskLevel = (typeof RISK_LEVELS)[number];

export const UNCHECKED_REASONS = [
  'noSystem',
  'split',
  'otherArchive',
  'unreadableZip',
  'largeZip',
  'cannotOpen',
  'stopped',
] as const;
export type UncheckedReason = (typeof UNCHECKED_REASONS)[number];

const INDICATOR_OF = {
  doubleEnding: 'disguisedExtension',
  override: 'disguisedExtension',
  realType: 'disguisedExtension',
  disguisedEntry: 'disguisedExtension',
  noZip: 'unreadableInstaller',
  noManifest: 'unreadableInstaller',
  androidRefuses: 'unreadableInstaller',
  unsigned: 'noSigningIdentity',
  smsAndAccessibility: 'riskyPermissionCombo',
  adminAndOverlay: 'riskyPermissionCombo',
  program: 'unsafeExecutableType',
  unsafeEnding: 'unsafeExecutableType',
  unsafeEntry: 'unsafeExecutableType',
} as const satisfies Record<string, Indicator>;

/** What was seen. */
export interface Evidence {
  type: keyof typeof INDICATOR_OF;
  content?: Content;
  /** An ending, permissions, or entries of the archive. */
  names?: readonly string[];
}

export interface Finding {
  file: IndexedFile;
  fileType: 'apk' | 'archive' | 'executable' | 'script';
  evidence: readonly Evidence[];
  indicators: readonly Indicator[];
  riskLevel: RiskLevel;
  /** Null when the review was cancelled first. */
  fileHash: string | null;
}

/** A finding, or why the file is not checked, or null for a file that was checked and shows no indicator. */
export type Verdict = Finding | UncheckedReason | null;

export const isFinding = (verdict: Verdict | undefined): verdict is Finding =>
  typeof verdict === 'object' && verdict !== null;

export const indicatorOf = ({ type }: Evidence): Indicator => INDICATOR_OF[type];

const WEIGHTY: readonly Indicator[] = [
  'disguisedExtension',
  'noSigningIdentity',
  'unsafeExecutableType',
];

export function riskLevelOf(indicators: readonly Indicator[]): RiskLevel {
  if (indicators.some(each => WEIGHTY.includes(each)))
    return indicators.length > 1 ? 'high' : 'medium';
  return indicators.includes('riskyPermissionCombo') ? 'medium' : 'low';
}

export function highestRiskFirst(a: Finding, b: Finding): number {
  return (
    RISK_LEVELS.indexOf(a.riskLevel) - RISK_LEVELS.indexOf(b.riskLevel) || byPath(a.file, b.file)
  );
}
