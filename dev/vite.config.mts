import path from 'node:path';
import { defineConfig } from 'vite';
import { createInboxPlugin } from './server/inboxPlugin.mts';
import { createVideoPlugin } from './server/videoPlugin.mts';
import { createWorkletsPlugin } from './server/workletsPlugin.mts';

const previewDirectory = import.meta.dirname;
const repositoryDirectory = path.dirname(previewDirectory);
const apiBaseUrl = process.env.PUBLIC_BASE_URL ?? 'http://localhost:8000';
const stateDirectory =
  process.env.STATE_DIRECTORY ?? path.join(repositoryDirectory, '.local/dev');
const port = Number(process.env.PREVIEW_PORT ?? 5173);

// Libraries ship their own `.web.*` files and JSX in `.js` files. The app has neither.
const sourceExtensions = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const extensions = [
  ...sourceExtensions.map(extension => `.web${extension}`),
  ...sourceExtensions,
];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig({
  root: previewDirectory,
  cacheDir: path.join(stateDirectory, 'vite'),
  appType: 'mpa',
  clearScreen: false,
  plugins: [
    createWorkletsPlugin(path.join(repositoryDirectory, 'src')),
    createVideoPlugin(repositoryDirectory),
    createInboxPlugin(path.join(stateDirectory, 'inbox.jsonl')),
  ],
  define: {
    __DEV__: 'true',
    global: 'globalThis',
    API_BASE_URL: JSON.stringify(apiBaseUrl),
    // Keeps React's warnings in the build that the end-to-end tests run.
    'process.env.NODE_ENV': '"development"',
    'process.env': '{}',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  worker: { format: 'es' },
  server: { port, strictPort: true },
  preview: { port, strictPort: true },
  build: {
    outDir: path.join(stateDirectory, 'preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(fileName =>
        path.join(previewDirectory, fileName),
      ),
      moduleTypes,
      checks: { moduleLevelDirective: false },
    },
  },
});
