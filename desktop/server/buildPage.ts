import { extname, join } from 'node:path';

/** The page's files by their URL path. */
export type Assets = Map<string, { type: string; body: string | Uint8Array }>;

const TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.ttf': 'font/ttf',
  '.png': 'image/png',
};

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

/** Bundles the app for a browser, in memory. */
export async function buildPage(): Promise<Assets> {
  const { build } = await import('vite');
  const result = await build({
    root: join(__dirname, '../web'),
    configFile: false,
    logLevel: 'error',
    define: { global: 'globalThis', __DEV__: 'false' },
    resolve: {
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        // A browser runs all that a bundle holds, and one library asks for the whole of lodash.
        { find: /^lodash(?=$|\/)/, replacement: 'lodash-es' },
      ],
      extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS],
    },
    oxc: { jsx: { runtime: 'automatic' } },
    build: { write: false, rolldownOptions: { moduleTypes: { '.js': 'jsx' } } },
  });
  const files = [result].flat().flatMap(bundle => ('output' in bundle ? bundle.output : []));
  return new Map(
    files.map(file => [
      file.fileName === 'index.html' ? '/' : `/${file.fileName}`,
      {
        type: TYPES[extname(file.fileName)] ?? 'application/octet-stream',
        body: file.type === 'chunk' ? file.code : file.source,
      },
    ]),
  );
}
