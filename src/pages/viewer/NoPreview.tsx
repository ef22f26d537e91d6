import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { categoryLooks } from '../../components/theme/categoryLooks';
import { Hero } from '../../components/status/Hero';
import { ScrollBody } from '../../components/screen/ScrollBody';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { Presented } from '../../hooks/presenting/usePresenter';
import type { Sharing } from '../../hooks/sharing/useSharing';

export interface PreviewProps {
  file: IndexedFile;
  text: Presented;
  sharing: Sharing;
}

export function NoPreview({
  file,
  text,
  sharing,
  cause,
}: PreviewProps & { cause: string }): ReactElement {
  const t = useTranslate();
  return (
    <ScrollBody>
      <Hero {...categoryLooks[file.kind]} title={cause} body={text.name} />
      {sharing.canOpen(file) && (
        <Button
          kind="tonal"
          icon="open-in-new"
          label={t('viewer.openWith')}
          onPress={() => sharing.open(file)}
        />
      )}
    </ScrollBody>
  );
}
