import { useState } from 'react';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { commonMimeType, mimeTypeOf } from '../fileIndex/rules/mimeTypes';
import { useKnownIndex } from '../fileIndex/useIndex';
import { useFormat } from '../language/useFormat';
import { useTranslate } from '../language/useTranslate';
import { useFlaggedIds } from '../safety/useSafety';
import { useServices } from '../store/useStore';

/** Each address travels to the other app twice, in a parcel of limited size. */
const MAX_SHARED_FILES = 100;

export interface Sharing {
  /** Why the last attempt failed. */
  failure: string | null;
  dismissFailure(): void;
  /** An attempt that waits for its owner, because Safety has flagged a file. */
  question: {
    action: 'open' | 'share';
    flaggedCount: number;
    answer(goesOn: boolean): void;
  } | null;
  canOpen(file: IndexedFile): boolean;
  open(file: IndexedFile): void;
  share(files: readonly IndexedFile[]): void;
}

/** Opening an installer would install it. */
const canOpen = (file: IndexedFile): boolean => file.kind !== 'installer';

/** Hands files to other apps. */
export function useSharing(): Sharing {
  const t = useTranslate();
  const format = useFormat();
  const { storage } = useServices();
  const indexId = useKnownIndex()?.indexId ?? '';
  const [failure, setFailure] = useState<string | null>(null);

  const [question, setQuestion] = useState<Sharing['question']>(null);
  const flaggedIds = useFlaggedIds();
  async function attempt(
    action: 'open' | 'share',
    files: readonly IndexedFile[],
    handOver: () => Promise<boolean>,
    otherwise: string,
  ): Promise<void> {
    const flaggedCount = files.filter(file => flaggedIds.has(file.id)).length;
    if (flaggedCount > 0) {
      const goesOn = await new Promise<boolean>(answer =>
        setQuestion({ action, flaggedCount, answer }),
      );
      setQuestion(null);
      if (!goesOn) return;
    }
    if (!(await handOver().catch(() => false))) setFailure(otherwise);
  }
  return {
    failure,
    dismissFailure: () => setFailure(null),
    question,
    canOpen,
    open(file) {
      if (!canOpen(file)) return;
      const otherwise = t('row.cannotOpen', { name: format.name(file.name) });
      attempt(
        'open',
        [file],
        () => storage.openFile(indexId, file.id, mimeTypeOf(file)),
        otherwise,
      );
    },
    share(files) {
      if (files.length > MAX_SHARED_FILES) {
        setFailure(t('sharing.tooMany', { count: files.length, limit: MAX_SHARED_FILES }));
      } else if (files.length > 0) {
        const ids = files.map(file => file.id);
        attempt(
          'share',
          files,
          () => storage.shareFiles(indexId, ids, commonMimeType(files)),
          t('sharing.failed'),
        );
      }
    },
  };
}
