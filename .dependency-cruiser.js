const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

const STORE_LIBRARIES = 'node_modules/(react-redux|redux|redux-persist|@reduxjs)/';
const OUTSIDE_THE_FOUR_FOLDERS = '^src/(?!(components|pages|hooks|routes)/)';

/** Each folder of `src/hooks` may import only those before it, so none lies on a cycle. */
const HOOK_FOLDERS = [
  ['store', 'work', 'saving', 'permissions'],
  ['fileIndex', 'device', 'settings', 'launch', 'language', 'lists'],
  ['keepList', 'decisions', 'selection', 'history', 'operations'],
  ['scan', 'similar', 'suggestions', 'clean'],
  ['bin', 'safety', 'files', 'apps', 'viewer', 'sortThrough'],
  ['presenting', 'sharing'],
].flat();

const inHooks = folders => `^src/hooks/(${folders.join('|')})/`;

const hookFolderRules = HOOK_FOLDERS.map((folder, at) =>
  forbid(
    `${folder}-imports-only-earlier-folders`,
    { path: inHooks([folder]) },
    { path: '^src/hooks/', pathNot: inHooks([...HOOK_FOLDERS.slice(0, at + 1), 'app']) },
  ),
);

module.exports = {
  forbidden: [
    {
      name: 'src-has-four-folders',
      severity: 'error',
      from: {},
      module: { path: OUTSIDE_THE_FOUR_FOLDERS, numberOfDependentsLessThan: 100 },
    },
    forbid('nothing-imports-routes', { path: '^src/(?!routes/)' }, { path: '^src/routes/' }),
    forbid('hooks-know-no-screens', { path: '^src/hooks/' }, { path: '^src/(pages|components)/' }),
    forbid(
      'components-know-no-store',
      { path: '^src/components/' },
      {
        path: ['^src/(pages|hooks)/', STORE_LIBRARIES],
        pathNot: '/useTranslate\\.ts$',
        dependencyTypesNot: ['type-only'],
      },
    ),
    ...hookFolderRules,
    forbid(
      'every-hook-folder-has-its-place',
      { path: '^src/hooks/', pathNot: inHooks([...HOOK_FOLDERS, 'app']) },
      {},
    ),
    forbid(
      'only-types-point-at-app',
      { path: '^src/', pathNot: inHooks(['app']) },
      { path: inHooks(['app']), dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'pages-reach-state-through-hooks',
      { path: '^src/(pages|routes)/' },
      {
        path: [STORE_LIBRARIES, '^src/hooks/'],
        pathNot: ['/use(?!Store)[A-Z]\\w+\\.ts$', '/rules/', 'Rules\\.ts$'],
        dependencyTypesNot: ['type-only'],
      },
    ),
    forbid(
      'pages-are-apart',
      { path: '^src/pages/([^/]+)/' },
      { path: '^src/pages/', pathNot: '^src/pages/$1/' },
    ),
    forbid(
      'rules-are-pure',
      { path: ['^src/hooks/.*/rules/', 'Rules\\.ts$'] },
      {
        pathNot: [
          '/rules/',
          'Rules\\.ts$',
          '^modules/storage/contract/',
          '^locales/',
          'node_modules/(@types/)?(lodash|moment|mime|@emotion/hash)/',
        ],
      },
    ),
    forbid(
      'src-sees-only-the-contract',
      { path: '^src/' },
      { path: '^(modules|desktop|bench|tests)/', pathNot: '^modules/storage/contract/' },
    ),
    forbid('modules-stand-alone', { path: '^modules/' }, { path: '^(src|desktop|bench|tests)/' }),
    forbid(
      'phone-has-no-desktop-or-stand-in',
      { path: '^index\\.js$' },
      { path: '^(desktop|tests)/', reachable: true },
    ),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('imports-resolve', {}, { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['main'],
    },
  },
};
