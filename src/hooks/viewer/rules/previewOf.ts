import { ownNameOf } from '../../fileIndex/rules/binPlace';
import type { IndexedFile } from '../../fileIndex/rules/IndexedFile';
import { extensionOf, isMedia } from '../../fileIndex/rules/kinds';
import { isText } from '../../fileIndex/rules/mimeTypes';

/** How the viewer shows a file. One with no ending, such as `README` or `.bashrc`, is tried as text. */
export function previewOf(file: IndexedFile): 'media' | 'text' | 'zip' | null {
  if (isMedia(file.kind)) return 'media';
  if (isText(file) || ownNameOf(file).lastIndexOf('.') <= 0) return 'text';
  return extensionOf(file.name) === 'zip' ? 'zip' : null;
}
