import { useEffect, useState } from 'react';
import { Image, type ImageSize } from 'react-native';

/** The part of `frame` that the picture fills. Null until that is known, and without a `uri`. */
export function usePictureSize(uri: string | null, frame: ImageSize | null): ImageSize | null {
  const [known, setKnown] = useState<{ uri: string; ratio: number } | null>(null);
  useEffect(() => {
    if (uri === null) return;
    Image.getSize(
      uri,
      (width, height) => setKnown({ uri, ratio: width / height }),
      () => {},
    );
  }, [uri]);
  if (!frame || known?.uri !== uri) return null;
  const width = Math.min(frame.width, frame.height * known.ratio);
  return { width, height: width / known.ratio };
}
