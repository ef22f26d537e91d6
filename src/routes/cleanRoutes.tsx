import { useCallback, type ReactElement } from 'react';
import { layoutOf } from '../hooks/scan/rules/categories';
import type { Suggestion } from '../hooks/suggestions/rules/Suggestion';
import { CopiesPage } from '../pages/clean/group/CopiesPage';
import { GroupPage } from '../pages/clean/group/GroupPage';
import { SectionPage } from '../pages/clean/group/SectionPage';
import { PlanPage } from '../pages/clean/plan/PlanPage';
import { SimilarPage } from '../pages/clean/similar/SimilarPage';
import { PartsPage, SuggestionPage } from '../pages/clean/suggestions/SuggestionPage';
import { ComparePage } from '../pages/viewer/compare/ComparePage';
import { useViewerLinks } from './fileRoutes';
import type { RouteProps } from './params';

/** A category is one list, or leads to its lists through a page of its own. */
export function CleanGroupRoute({ navigation, route }: RouteProps<'CleanGroup'>): ReactElement {
  const { category, sectionIds } = route.params;
  const props = {
    category,
    sectionIds,
    onBack: navigation.goBack,
    links: useViewerLinks(navigation, 'clean'),
  };
  if (sectionIds || layoutOf(category) === 'oneList') {
    return layoutOf(category) === 'byPair' ? <CopiesPage {...props} /> : <SectionPage {...props} />;
  }
  const onOpenSections = (ids: string[]): void =>
    navigation.push('CleanGroup', { category, sectionIds: ids });
  if (layoutOf(category) !== 'byDay')
    return <GroupPage {...props} onOpenSections={onOpenSections} />;
  return (
    <SimilarPage
      links={props.links}
      onBack={navigation.goBack}
      onOpenSections={onOpenSections}
      onCompare={fileId => navigation.navigate('Compare', { fileId })}
    />
  );
}

export function CompareRoute({ navigation, route }: RouteProps<'Compare'>): ReactElement {
  return <ComparePage fileId={route.params.fileId} onBack={navigation.goBack} />;
}

type Navigation = Pick<RouteProps<'Tabs'>['navigation'], 'navigate' | 'push'>;

export const openLargestVideos = (navigation: Navigation): void =>
  navigation.navigate('FileList', { scope: { category: 'video', isLargestFirst: true } });

/** It stays the same, so that no card is drawn again for it. */
export function useOpenSuggestion(
  navigation: Navigation,
  isInternalOnly: boolean,
): (suggestion: Suggestion) => void {
  return useCallback(
    ({ id, key, subject, isPart, standsApart, parts }) => {
      const name = { id, key, subject, isPart, standsApart };
      // A page with one subfolder would only be in the way.
      const showsParts = parts.length > Number(isPart) || parts.some(part => part.standsApart);
      if (id === 'ownBin') navigation.navigate('Bin');
      else navigation.push('Suggestion', { name, isInternalOnly, showsParts });
    },
    [navigation, isInternalOnly],
  );
}

export function SuggestionRoute({ navigation, route }: RouteProps<'Suggestion'>): ReactElement {
  const { id } = route.params.name;
  const props = {
    ...route.params,
    links: useViewerLinks(navigation, 'clean'),
    onBack: navigation.goBack,
    onOpen: useOpenSuggestion(navigation, route.params.isInternalOnly),
  };
  if (id === 'retakes' || id === 'smallerCopies') {
    const onCompare = (fileId: number): void => navigation.navigate('Compare', { fileId });
    return <SimilarPage {...props} kind={id} onCompare={onCompare} />;
  }
  return route.params.showsParts ? <PartsPage {...props} /> : <SuggestionPage {...props} />;
}

export function PlanRoute({ navigation }: RouteProps<'Plan'>): ReactElement {
  return (
    <PlanPage
      onBack={navigation.goBack}
      onOpenLargestVideos={() => openLargestVideos(navigation)}
      onOpenList={scope => navigation.navigate('FileList', { scope })}
      onOpenSuggestion={useOpenSuggestion(navigation, true)}
    />
  );
}
