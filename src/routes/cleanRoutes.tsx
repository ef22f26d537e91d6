import type { ReactElement } from 'react';
import { layoutOf } from '../hooks/clean/rules/categories';
import { CopiesPage } from '../pages/clean/group/CopiesPage';
import { GroupPage } from '../pages/clean/group/GroupPage';
import { SectionPage } from '../pages/clean/group/SectionPage';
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
  return (
    <GroupPage
      {...props}
      onOpenSections={ids => navigation.push('CleanGroup', { category, sectionIds: ids })}
    />
  );
}
