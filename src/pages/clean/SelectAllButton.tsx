import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { checkedOf, type Checked } from '../../components/controls/CheckMark';
import { SelectAll } from '../../components/fileList/SelectAll';
import { layout } from '../../components/theme/layout';
import { LongList } from '../../components/screen/LongList';
import { ButtonRow, Footer } from '../../components/screen/ScrollBody';
import { Sheet } from '../../components/sheets/Sheet';
import { Heading, Note } from '../../components/theme/Typography';
import { bundlesOf, type Bundle } from '../../hooks/scan/rules/Bundle';
import { layoutOf, type Category } from '../../hooks/scan/rules/categories';
import type { CleanRow } from '../../hooks/scan/rules/CleanRow';
import type { Section } from '../../hooks/scan/rules/Section';
import { useCleanActions } from '../../hooks/clean/useCleanActions';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useSelection } from '../../hooks/selection/useSelection';
import { BundleRow } from './BundleRow';

interface Props {
  category: Category;
  sections: readonly Section[];
  hasSafeRows: boolean;
}

function SourcesSheet({
  sections,
  onClose,
}: Pick<Props, 'sections'> & { onClose(): void }): ReactElement {
  const t = useTranslate();
  const ticks = useSelection('clean');
  const bundles = useMemo(() => bundlesOf(sections), [sections]);
  // What was tapped on the sheet. Any other source stays as it is.
  const [changes, setChanges] = useState<ReadonlyMap<Bundle, boolean>>(new Map());
  const checkedFor = (bundle: Bundle): Checked =>
    changes.get(bundle) ?? checkedOf(ticks.totalOf(bundle.items).count, bundle.items.length);
  const header = (
    <View style={layout.gutter}>
      <Heading variant="titleLarge">{t('select.whichSources')}</Heading>
      <Note>{t('select.neverSafe')}</Note>
    </View>
  );

  function select(): void {
    const itemsThatAre = (isTicked: boolean): CleanRow[] =>
      bundles.flatMap(bundle => (changes.get(bundle) === isTicked ? bundle.items : []));
    ticks.set(itemsThatAre(false), false);
    ticks.setMany(itemsThatAre(true));
    onClose();
  }

  return (
    <Sheet label={t('select.whichSources')} onDismiss={onClose}>
      <LongList
        entries={bundles}
        header={header}
        isInSheet
        render={bundle => (
          <BundleRow
            bundle={bundle}
            checked={checkedFor(bundle)}
            onCheck={() => setChanges(new Map(changes).set(bundle, checkedFor(bundle) !== true))}
          />
        )}
      />
      <Footer>
        <ButtonRow>
          <Button kind="text" label={t('common.cancel')} onPress={onClose} style={layout.grow} />
          <Button
            label={t([...changes.values()].includes(false) ? 'select.apply' : 'viewer.select')}
            disabled={changes.size === 0}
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
  const t = useTranslate();
  const { selectAll } = useCleanActions(sections);
  const [isAsking, setIsAsking] = useState(false);
  const asks = layoutOf(category) === 'bySource';
  return (
    <>
      <SelectAll
        subject={t(`category.${category}.title`)}
        obstacle={asks || hasSafeRows ? null : t('select.noneSafe')}
        onPress={asks ? () => setIsAsking(true) : selectAll}
      />
      {isAsking && <SourcesSheet sections={sections} onClose={() => setIsAsking(false)} />}
    </>
  );
}
