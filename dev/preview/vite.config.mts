import path from 'node:path';
import { defineConfig } from 'vite';

const outputDirectory = path.resolve(import.meta.dirname, '../../.output');

// `.web.js` comes first so that libraries resolve to their own browser implementations.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// react-native-element-dropdown re-exports types as values.
const shimMissingExports = true;

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    cacheDir: path.join(outputDirectory, 'vite-cache'),
    clearScreen: false,
    define,
    oxc: { jsx: { runtime: 'automatic' as const } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, shimMissingExports, transform: { define } },
    },
    server: { strictPort: true },
    build: {
      outDir: path.join(outputDirectory, 'preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { shimMissingExports },
    },
  };
});
