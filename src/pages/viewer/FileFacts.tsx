import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../../components/theme/layout';
import { Live } from '../../components/status/Live';
import { space, useAppTheme } from '../../components/theme/theme';
import { Note } from '../../components/theme/Typography';
import { isCleanRow } from '../../hooks/scan/rules/CleanRow';
import type { IndexedFile } from '../../hooks/fileIndex/rules/IndexedFile';
import { useTranslate } from '../../hooks/language/useTranslate';
import { listCautions } from '../../hooks/operations/rules/cautions';
import { usePresenter } from '../../hooks/presenting/usePresenter';

interface Props {
  file: IndexedFile;
  /** From 1. */
  position: number;
  count: number;
}

/** Below the stage: where the file is in its list, its size, date and place, and a row's cautions. */
export function FileFacts({ file, position, count }: Props): ReactElement {
  const t = useTranslate();
  const { tints } = useAppTheme();
  const { size, date, place } = usePresenter()(file);
  const cautions = listCautions(isCleanRow(file) ? file.cautions : 0);
  return (
    <Live style={styles.facts}>
      <Note variant="bodySmall" numberOfLines={3} ellipsizeMode="middle" style={layout.centredText}>
        {[t('viewer.position', { position, count }), size, date, place].join(' · ')}
      </Note>
      {cautions.length > 0 && (
        <Note
          variant="bodySmall"
          numberOfLines={2}
          style={[layout.centredText, { color: tints.caution.ink }]}
        >
          {cautions.map(caution => t(`caution.${caution}.row`)).join(' · ')}
        </Note>
      )}
    </Live>
  );
}

const styles = StyleSheet.create({
  facts: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
