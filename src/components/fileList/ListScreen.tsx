import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useTranslate } from '../../hooks/language/useTranslate';
import type { FileListState } from '../../hooks/lists/useFileList';
import { IconButton } from '../controls/IconButton';
import { layout } from '../theme/layout';
import { RefreshButton } from '../controls/RefreshButton';
import { Screen } from '../screen/Screen';
import { SearchField } from '../controls/SearchField';

interface Props {
  title: string;
  list: Pick<FileListState<unknown>, 'view' | 'change' | 'expect' | 'listed'>;
  startsAs: 'rows' | 'grid' | 'search';
  onBack(): void;
  children(isGrid: boolean): ReactNode;
}

/** The frame of a page of files, with its search and its switch between rows and pictures. */
export function ListScreen({ title, list, startsAs, onBack, children }: Props): ReactElement {
  const t = useTranslate();
  const [isGrid, setIsGrid] = useState(startsAs === 'grid');
  const [isSearching, setIsSearching] = useState(startsAs === 'search');

  const { expect } = list;
  useEffect(() => {
    if (isSearching) expect('search');
  }, [isSearching, expect]);

  function toggleSearch(): void {
    if (list.view.search !== '') list.change({ search: '' });
    setIsSearching(!isSearching);
  }

  const actions = (
    <>
      <IconButton
        icon={isSearching ? 'magnify-close' : 'magnify'}
        label={t(isSearching ? 'list.endSearch' : 'list.search')}
        onPress={toggleSearch}
      />
      <IconButton
        icon={isGrid ? 'view-list-outline' : 'view-grid-outline'}
        label={t(isGrid ? 'list.asRows' : 'list.asGrid')}
        onPress={() => setIsGrid(!isGrid)}
      />
      <RefreshButton {...list.listed} />
    </>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Screen title={title} onBack={onBack} actions={actions}>
        {isSearching && (
          <SearchField
            isFocused
            label={t('list.searchNames')}
            text={list.view.search}
            onChange={search => list.change({ search })}
          />
        )}
        {children(isGrid)}
      </Screen>
    </KeyboardAvoidingView>
  );
}
