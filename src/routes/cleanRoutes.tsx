import type { ReactElement } from 'react';
import { layoutOf } from '../hooks/clean/rules/categories';
import { CopiesPage } from '../pages/clean/group/CopiesPage';
import { GroupPage } from '../pages/clean/group/GroupPage';
import { SectionPage } from '../pages/clean/group/SectionPage';
import { SimilarPage } from '../pages/clean/similar/SimilarPage';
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
      onBack={navigation.goBack}
      onOpenSections={onOpenSections}
      onCompare={fileId => navigation.navigate('Compare', { fileId })}
    />
  );
}

export function CompareRoute({ navigation, route }: RouteProps<'Compare'>): ReactElement {
  return <ComparePage fileId={route.params.fileId} onBack={navigation.goBack} />;
}
