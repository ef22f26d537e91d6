import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FileList } from '../../../components/fileList/FileList';
import { ListScreen } from '../../../components/fileList/ListScreen';
import { isPlain, makeupOf } from '../../../hooks/junk/rules/bulkRules';
import { isBySource, type Category, type JunkItem } from '../../../hooks/junk/rules/JunkItem';
import { useSectionList, useSections } from '../../../hooks/junk/useReview';
import { useFormat } from '../../../hooks/language/useFormat';
import { useSelection } from '../../../hooks/selection/useSelection';
import { useOpenInViewer } from '../../../hooks/viewer/useViewer';
import { CleanSelectionBar } from '../CleanSelectionBar';
import { useJunkPresenter } from '../useJunkPresenter';
import { Cautions } from './Cautions';

export interface SectionsProps {
  category: Category;
  /** Without them, all of the category. */
  sectionIds?: string[];
  onBack(): void;
  onShowViewer(): void;
}

const NO_ITEMS: readonly JunkItem[] = [];

/** The rows of one section, on the shared list. */
export function SectionPage({
  category,
  sectionIds,
  onBack,
  onShowViewer,
}: SectionsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const present = useJunkPresenter();
  const ticks = useSelection('clean');
  const sections = useSections(category, sectionIds);
  const makeup = useMemo(() => makeupOf(sections), [sections]);
  const items = sections[0]?.items ?? NO_ITEMS;
  const list = useSectionList(items);
  const open = useOpenInViewer(list.shown?.files, onShowViewer);
  // A source is taken whole: its owner opened it, and no row of it is safe.
  const isSource = isBySource(category);
  const title =
    isSource && items[0] ? format.source(items[0].folder.source) : t(`category.${category}.title`);
  return (
    <ListScreen title={title} list={list} startsAs="rows" onBack={onBack}>
      {isGrid => (
        <>
          <FileList
            {...{ list, ticks, format, present, isGrid }}
            isSafe={isSource ? undefined : isPlain}
            isSelecting
            onOpen={open}
            header={<Cautions sections={sections} makeup={makeup} offersRest={!isSource} />}
            emptyText={t('results.noneLeft')}
          />
          <CleanSelectionBar />
        </>
      )}
    </ListScreen>
  );
}
