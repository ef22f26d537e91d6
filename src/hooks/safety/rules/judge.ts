import uniq from 'lodash/uniq';
import type { InstallerFacts, ZipDirectory, ZipQuery } from 'storage-module';
import { isDownloadFolder } from '../../fileIndex/rules/Folder';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { kindOfExtension } from '../../fileIndex/rules/kinds';
import { ZIP_LIMITS } from '../../fileIndex/rules/zipLimits';
import { contentOf, INERT, isOneOf, PROGRAMS, secondHeaderOffset, type Content } from './content';
import {
  DISGUISES,
  DISGUISES_IF_LOOSE,
  endingOf,
  isLibraryName,
  isScript,
  isSplitName,
  isUnsafe,
  looksHarmless,
  WINDOWS_NAME,
} from './endings';
import {
  indicatorOf,
  INDICATORS,
  riskLevelOf,
  type Evidence,
  type Finding,
  type UncheckedReason,
  type Verdict,
} from './Finding';

export const ZIP_QUERY = {
  patterns: [
    /^AndroidManifest\.xml$/,
    /^(\[Content_Types\]\.xml|mimetype)$/,
    DISGUISES.doubleEnding,
    DISGUISES.override,
    WINDOWS_NAME,
  ],
  ...ZIP_LIMITS,
} satisfies ZipQuery;

/** What has been read of one file. Null could not be read, and what is absent has not been. */
export interface FileFacts {
  file: IndexedFile;
  header?: string | null;
  secondHeader?: string | null;
  zip?: ZipDirectory | null;
  installer?: InstallerFacts | null;
  hash?: string | null;
}

function entriesOf({
  zip,
}: FileFacts): Record<'manifest' | 'document' | 'disguised' | 'windows', string[]> {
  const [manifest = [], document = [], doubled = [], overridden = [], windows = []] =
    zip?.found ?? [];
  return { manifest, document, disguised: [...doubled, ...overridden], windows };
}

function contentIn(facts: FileFacts): Content {
  const content = contentOf(facts.header ?? '', facts.secondHeader ?? undefined);
  if (content !== 'zip')
    return isOneOf(content, PROGRAMS) && isLibraryName(facts.file.name) ? 'unknown' : content;
  const { manifest, document } = entriesOf(facts);
  return manifest.length > 0 ? 'app' : document.length > 0 ? 'document' : 'zip';
}

export function needsSecondHeader({ file, header }: FileFacts): boolean {
  return secondHeaderOffset(header ?? '', file.sizeBytes) !== null;
}

/** Under any name, a ZIP can be an app. */
export function needsZip({ header }: FileFacts): boolean {
  return contentOf(header ?? '', undefined) === 'zip';
}

export function needsSystem(facts: FileFacts): boolean {
  const { file, zip } = facts;
  if (!zip || zip.status === 'noZip') return false;
  // Android may read an archive that the JDK does not.
  return zip.status === 'read'
    ? entriesOf(facts).manifest.length > 0
    : endingOf(file.name) === 'apk';
}

const PAIRS = [
  ['smsAndAccessibility', 'READ_SMS', 'servicePermissions', 'BIND_ACCESSIBILITY_SERVICE'],
  ['adminAndOverlay', 'SYSTEM_ALERT_WINDOW', 'receiverPermissions', 'BIND_DEVICE_ADMIN'],
] as const;

function* ofInstaller(facts: FileFacts): Generator<Evidence> {
  const { file, zip, installer } = facts;
  if (!needsSystem(facts)) {
    if (zip || !needsZip(facts)) yield { type: zip?.status === 'read' ? 'noManifest' : 'noZip' };
    return;
  }
  if (!installer) return;
  const claimsToBeApp = endingOf(file.name) === 'apk' && !isSplitName(file.name);
  if (!installer.isReadable && claimsToBeApp) yield { type: 'androidRefuses' };
  if (installer.isReadable && installer.signerCount === 0) yield { type: 'unsigned' };
  for (const [type, asked, components, guard] of PAIRS) {
    const has = (names: string[], name: string): boolean =>
      names.includes(`android.permission.${name}`);
    if (has(installer.permissions, asked) && has(installer[components], guard))
      yield { type, names: [asked, guard] };
  }
}

function* evidenceOf(facts: FileFacts, content: Content): Generator<Evidence> {
  const { name, folder } = facts.file;
  const ending = endingOf(name);
  const isLoose = isDownloadFolder(folder);
  const isProgram = isOneOf(content, PROGRAMS);
  const disguises = isLoose ? DISGUISES_IF_LOOSE : DISGUISES;
  const isMisnamed =
    kindOfExtension(ending) === 'installer'
      ? isOneOf(content, INERT)
      : (isProgram || content === 'app') && looksHarmless(ending);

  if (disguises.doubleEnding.test(name)) yield { type: 'doubleEnding', names: [ending] };
  if (disguises.override.test(name)) yield { type: 'override', names: [ending] };
  if (isMisnamed) yield { type: 'realType', content, names: [ending] };
  if (ending === 'apk' || content === 'app') yield* ofInstaller(facts);
  if (isProgram) yield { type: 'program', content };
  else if (isUnsafe(ending, isLoose)) yield { type: 'unsafeEnding', names: [ending] };
  if (ending !== 'zip') return;
  const { disguised, windows } = entriesOf(facts);
  if (disguised.length > 0) yield { type: 'disguisedEntry', names: uniq(disguised) };
  if (windows.length > 0) yield { type: 'unsafeEntry', names: windows };
}

function fileTypeOf(ending: string, content: Content): Finding['fileType'] {
  if (isOneOf(content, PROGRAMS)) return 'executable';
  if (content === 'app' || kindOfExtension(ending) === 'installer') return 'apk';
  if (ending === 'zip') return 'archive';
  return isScript(ending) ? 'script' : 'executable';
}

/** Why a file without a finding cannot be called checked. */
function gapOf(facts: FileFacts): UncheckedReason | null {
  const { file, secondHeader, zip, installer } = facts;
  const ending = endingOf(file.name);
  const kind = kindOfExtension(ending);
  if ((needsSecondHeader(facts) && secondHeader === undefined) || (needsZip(facts) && !zip))
    return 'stopped';
  if (needsSystem(facts)) {
    if (installer === undefined) return 'stopped';
    if (installer?.isReadable && installer.signerCount !== null) return null;
    return isSplitName(file.name) ? 'split' : 'noSystem';
  }
  if (kind === 'installer') return 'split';
  if (zip?.status === 'tooLarge') return 'largeZip';
  if (zip ? zip.status !== 'read' : ending === 'zip') return 'unreadableZip';
  return kind === 'archive' && ending !== 'zip' ? 'otherArchive' : null;
}

export function judge(facts: FileFacts): Verdict {
  const { file, header, secondHeader, zip, hash } = facts;
  // An empty file can do nothing, whatever its name.
  if (file.sizeBytes === 0) return null;
  if (header === undefined) return 'stopped';
  if (header === null || secondHeader === null || zip === null || hash === null)
    return 'cannotOpen';
  const content = contentIn(facts);
  const evidence = [...evidenceOf(facts, content)];
  if (evidence.length === 0) return gapOf(facts);
  const indicators = INDICATORS.filter(indicator =>
    evidence.some(each => indicatorOf(each) === indicator),
  );
  return {
    file,
    fileType: fileTypeOf(endingOf(file.name), content),
    evidence,
    indicators,
    riskLevel: riskLevelOf(indicators),
    fileHash: hash ?? null,
  };
}
