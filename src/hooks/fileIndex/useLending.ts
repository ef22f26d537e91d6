import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../store/useStore';
import type { IndexedFile } from './rules/IndexedFile';
import { commonMimeType, mimeTypeOf } from './rules/mimeTypes';
import { visibleName } from './rules/names';
import { useFlaggedIds, useKnownIndex } from './useIndex';

/** Each address travels to the other app twice, in a parcel of limited size. */
const MAX_SHARED_FILES = 100;

export interface Lending {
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
export function useLending(): Lending {
  const { t } = useTranslation();
  const { storage } = useServices();
  const indexId = useKnownIndex()?.indexId ?? '';
  const [failure, setFailure] = useState<string | null>(null);

  const [question, setQuestion] = useState<Lending['question']>(null);
  const flaggedIds = useFlaggedIds();
  async function attempt(
    action: 'open' | 'share',
    files: readonly IndexedFile[],
    lend: () => Promise<boolean>,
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
    if (!(await lend().catch(() => false))) setFailure(otherwise);
  }
  return {
    failure,
    dismissFailure: () => setFailure(null),
    question,
    canOpen,
    open(file) {
      if (!canOpen(file)) return;
      const otherwise = t('row.cannotOpen', { name: visibleName(file.name) });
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
