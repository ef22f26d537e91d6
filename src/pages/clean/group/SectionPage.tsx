import { useMemo, type ReactElement } from 'react';
import { FileList, type FileListProps } from '../../../components/fileList/FileList';
import { ListScreen } from '../../../components/fileList/ListScreen';
import { isSafe, rowCountsOf } from '../../../hooks/scan/rules/bulkRules';
import { layoutOf, type Category } from '../../../hooks/scan/rules/categories';
import type { CleanRow } from '../../../hooks/scan/rules/CleanRow';
import { useSectionList, useSections } from '../../../hooks/clean/useCleanActions';
import { useFormat } from '../../../hooks/language/useFormat';
import { useTranslate } from '../../../hooks/language/useTranslate';
import { useSelection } from '../../../hooks/selection/useSelection';
import { useViewing, type ViewerLinks } from '../../../hooks/viewer/useViewer';
import { CleanSelectionBar } from '../CleanSelectionBar';
import { useRowPresenter } from '../useRowPresenter';
import { Cautions } from './Cautions';
import { useEmptyText } from './useEmptyText';

export interface SectionsProps {
  category: Category;
  /** Without them, all of the category. */
  sectionIds?: string[];
  onBack(): void;
  links: ViewerLinks;
}

const NO_ITEMS: readonly CleanRow[] = [];

/** A tick draws this again, and not the page around it. */
function TickedList(props: Omit<FileListProps<CleanRow>, 'ticks'>): ReactElement {
  return <FileList {...props} ticks={useSelection('clean')} />;
}

/** The rows of one section, on the shared list. */
export function SectionPage({ category, sectionIds, onBack, links }: SectionsProps): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const present = useRowPresenter();
  const sections = useSections(category, sectionIds);
  const emptyText = useEmptyText();
  const counts = useMemo(() => rowCountsOf(sections), [sections]);
  const items = sections[0]?.items ?? NO_ITEMS;
  const list = useSectionList(items);
  const viewing = useViewing(list.shown?.files, links);
  // A source is taken whole: its owner opened it, and no row of it is safe.
  const isSource = layoutOf(category) === 'bySource';
  const isTakenWhole = isSource || layoutOf(category) === 'byDay';
  const title =
    isSource && items[0]
      ? format.source(items[0].folder.source)
      : t(isTakenWhole && !isSource ? 'similar.darkShots' : `category.${category}.title`);
  return (
    <ListScreen title={title} list={list} startsAs="rows" onBack={onBack}>
      {isGrid => (
        <>
          <TickedList
            {...{ list, format, present, isGrid, viewing }}
            isSafe={isTakenWhole ? undefined : isSafe}
            isSelecting
            onOpen={viewing.open}
            header={<Cautions sections={sections} counts={counts} offersRest={!isTakenWhole} />}
            emptyText={emptyText}
          />
          <CleanSelectionBar />
        </>
      )}
    </ListScreen>
  );
}
