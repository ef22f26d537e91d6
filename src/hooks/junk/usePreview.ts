import { extensionOf, mediaKindOf, type MediaKind } from 'storage-module';
import { useAppSelector, useServices } from '../store/useStore';
import { absolutePathOf, type JunkItem } from './rules/JunkItem';

interface Preview {
  mediaKind: MediaKind | null;
  thumbnailUri: string | null;
  /** Resolves to false when the file could not be shown. */
  open(): Promise<boolean>;
}

export function usePreview(item: JunkItem): Preview {
  const { storage } = useServices();
  const scanId = useAppSelector(({ junk }) => (junk.phase === 'review' ? junk.results.scanId : ''));
  return {
    mediaKind: mediaKindOf(extensionOf(item.name)),
    thumbnailUri: storage.thumbnailUri(absolutePathOf(item)),
    open: () => storage.openFile(scanId, item.id).catch(() => false),
  };
}
