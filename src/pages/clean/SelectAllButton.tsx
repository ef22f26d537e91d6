import xor from 'lodash/xor';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { LongList } from '../../components/LongList';
import { ButtonRow, Footer } from '../../components/ScrollBody';
import { Sheet } from '../../components/Sheet';
import { Heading, Note } from '../../components/Typography';
import { bundlesOf, type Bundle } from '../../hooks/junk/rules/Bundle';
import type { Section } from '../../hooks/junk/rules/Findings';
import { isBySource, type Category } from '../../hooks/junk/rules/JunkItem';
import { useReview } from '../../hooks/junk/useReview';
import { useSelection } from '../../hooks/selection/useSelection';
import { BundleRow } from './BundleRow';

interface Props {
  category: Category;
  sections: readonly Section[];
  hasSafeRows: boolean;
}

function SourcesSheet({
  category,
  sections,
  onClose,
}: Omit<Props, 'hasSafeRows'> & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const ticks = useSelection('clean');
  const bundles = useMemo(() => bundlesOf(sections), [sections]);
  const [wanted, setWanted] = useState<Bundle[]>([]);
  const header = (
    <View style={layout.gutter}>
      <Heading variant="titleLarge">{t('select.whichSources')}</Heading>
      <Note>{t(category === 'trashed' ? 'caution.restorable.row' : 'select.neverSafe')}</Note>
    </View>
  );

  function select(): void {
    ticks.setMany(wanted.flatMap(bundle => bundle.items));
    onClose();
  }

  return (
    <Sheet label={t('select.whichSources')} onDismiss={onClose}>
      <LongList
        entries={useCallback(() => bundles, [bundles])}
        header={header}
        style={layout.snug}
        render={bundle => (
          <BundleRow
            bundle={bundle}
            checked={wanted.includes(bundle)}
            onCheck={() => setWanted(xor(wanted, [bundle]))}
          />
        )}
      />
      <Footer>
        <ButtonRow>
          <Button kind="text" label={t('common.cancel')} onPress={onClose} style={layout.grow} />
          <Button
            label={t('viewer.select')}
            disabled={wanted.length === 0}
            onPress={select}
            style={layout.grow}
          />
        </ButtonRow>
      </Footer>
    </Sheet>
  );
}

/** Takes a group's safe rows. In a group that never has any, it asks which sources to take. */
export function SelectAllButton({ category, sections, hasSafeRows }: Props): ReactElement {
  const { t } = useTranslation();
  const { selectAll } = useReview(sections);
  const [isAsking, setIsAsking] = useState(false);
  const asks = isBySource(category);
  return (
    <>
      <Button
        kind="text"
        label={t('select.all')}
        subject={t(`category.${category}.title`)}
        disabled={!asks && !hasSafeRows}
        onPress={asks ? () => setIsAsking(true) : selectAll}
      />
      {isAsking && (
        <SourcesSheet category={category} sections={sections} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}
