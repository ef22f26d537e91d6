import type { ReactElement } from 'react';
import { FileList } from '../../components/fileList/FileList';
import { ListScreen } from '../../components/fileList/ListScreen';
import { useKnownIndex } from '../../hooks/fileIndex/useIndex';
import { isPictorial, needsAllFiles, type Scope } from '../../hooks/files/rules/Scope';
import { useFilesSelection, useScopeList } from '../../hooks/files/useFiles';
import { useFormat } from '../../hooks/language/useFormat';
import { useTranslate } from '../../hooks/language/useTranslate';
import { useViewing, type ViewerLinks } from '../../hooks/viewer/useViewer';
import { AwaitingIndex } from './AwaitingIndex';
import { FilesSelectionBar } from './FilesSelectionBar';
import { IndexKeeper } from './IndexKeeper';
import { useFilePresenter } from './useFilePresenter';

interface Props {
  scope: Scope;
  onBack(): void;
  links: ViewerLinks;
}

/** A category, a source, or all files. */
export function FileListPage({ scope, onBack, links }: Props): ReactElement {
  const t = useTranslate();
  const format = useFormat();
  const present = useFilePresenter();
  const index = useKnownIndex();
  const list = useScopeList(scope);
  const selection = useFilesSelection();
  const viewing = useViewing(list.shown?.files, links);
  const category = 'category' in scope ? scope.category : null;
  function titleOf(): string {
    if ('app' in scope) return t('apps.filesOf', { name: format.name(scope.app.label) });
    if ('sinceMs' in scope)
      return scope.newIn
        ? t('whatIsNew.in', { source: format.source(scope.newIn) })
        : t('whatIsNew.files');
    if ('source' in scope) return format.source(scope.source);
    if ('category' in scope) return t(`category.${scope.category}.title`);
    return t(scope.about === 'unchecked' ? 'safety.uncheckedTitle' : 'forCard.title');
  }
  const isUnseen = category !== null && needsAllFiles(category) && !index?.access.allFiles;
  return (
    <ListScreen
      title={titleOf()}
      list={list}
      startsAs={
        category === 'all'
          ? 'search'
          : isPictorial(scope) && !('isLargestFirst' in scope)
            ? 'grid'
            : 'rows'
      }
      onBack={onBack}
    >
      {isGrid => (
        <>
          <IndexKeeper />
          {index ? (
            <FileList
              {...{ list, format, present, isGrid, viewing }}
              ticks={selection.ticks}
              isSelecting={selection.total.count > 0}
              onOpen={viewing.open}
              emptyText={t(isUnseen ? 'files.unseen' : 'files.empty')}
            />
          ) : (
            <AwaitingIndex />
          )}
          <FilesSelectionBar selection={selection} />
        </>
      )}
    </ListScreen>
  );
}
