import { useEffect, useState } from 'react';
import type { StorageModule, ZipAnswer, ZipEntries } from 'storage-module';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { useKnownIndex } from '../fileIndex/useIndex';
import { ZIP_QUERY } from '../safety/rules/judge';
import { useServices } from '../store/useStore';
import { shownTextOf, type ShownText } from './rules/ShownText';

const MAX_TEXT_BYTES = 1_000_000;
const MAX_LISTED_ENTRIES = 5000;

type Read<Content> = (
  storage: StorageModule,
  indexId: string,
  file: IndexedFile,
) => Promise<Content>;

type ContentState<Content> = Content | 'loading' | 'unreadable';

/** For one file: mount anew for another. */
function useContent<Content>(file: IndexedFile, read: Read<Content>): ContentState<Content> {
  const { storage } = useServices();
  const indexId = useKnownIndex()?.indexId ?? '';
  const [state, setState] = useState<ContentState<Content>>('loading');
  useEffect(() => {
    read(storage, indexId, file).then(setState, () => setState('unreadable'));
  }, [read, storage, indexId, file]);
  return state;
}

const readText: Read<ShownText | null> = async (storage, indexId, file) =>
  shownTextOf(file, await storage.readText(indexId, file.id, MAX_TEXT_BYTES));

const readZipEntries: Read<ZipAnswer<ZipEntries>> = (storage, indexId, { id }) =>
  storage.readZipEntries(indexId, id, ZIP_QUERY, MAX_LISTED_ENTRIES);

/** Null for a file that turns out to be no text. */
export const useText = (file: IndexedFile): ContentState<ShownText | null> =>
  useContent(file, readText);

export const useZipEntries = (file: IndexedFile): ContentState<ZipAnswer<ZipEntries>> =>
  useContent(file, readZipEntries);
