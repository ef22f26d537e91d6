import { useEffect, useState } from 'react';
import type { IndexedFile } from '../fileIndex/rules/IndexedFile';
import { useKnownIndex } from '../fileIndex/useIndex';
import { useServices } from '../store/useStore';
import { paragraphsOf } from './rules/paragraphs';

const MAX_TEXT_BYTES = 1_000_000;

export type TextState =
  | { status: 'loading' | 'unreadable' | 'notText' }
  | { status: 'read'; paragraphs: string[]; isCut: boolean };

/** For one file: mount anew for another. */
export function useText({ id }: IndexedFile): TextState {
  const { storage } = useServices();
  const indexId = useKnownIndex()?.indexId ?? '';
  const [state, setState] = useState<TextState>({ status: 'loading' });
  useEffect(() => {
    storage.readText(indexId, id, MAX_TEXT_BYTES).then(
      ({ text, isCut }) =>
        setState(
          text === null
            ? { status: 'notText' }
            : { status: 'read', paragraphs: paragraphsOf(text), isCut },
        ),
      () => setState({ status: 'unreadable' }),
    );
  }, [storage, indexId, id]);
  return state;
}
