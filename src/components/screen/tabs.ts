/** In the order of the tab bar. */
export const TABS = [
  { name: 'Dashboard', title: 'dashboard.title', icon: 'view-dashboard-outline' },
  { name: 'Clean', title: 'clean.title', icon: 'broom' },
  { name: 'Files', title: 'files.title', icon: 'folder-outline' },
  { name: 'Insights', title: 'insights.title', icon: 'chart-box-outline' },
  { name: 'Safety', title: 'safety.title', icon: 'shield-search' },
] as const;
