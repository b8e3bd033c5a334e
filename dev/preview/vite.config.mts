import path from 'node:path';
import { defineConfig } from 'vite';
import { writeBaseMapFiles } from './bundler/baseMapFiles.mts';
import { createWorkletsPlugin } from './bundler/workletsPlugin.mts';

const cacheDirectory = path.join(import.meta.dirname, '../../.cache/preview');
const publicDirectory = path.join(cacheDirectory, 'public');
// Libraries ship their browser implementations as .web files. The app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const workletsPlugin = createWorkletsPlugin(path.join(cacheDirectory, 'worklets'));

writeBaseMapFiles(publicDirectory);

export default defineConfig(({ mode }) => ({
  base: '/preview/',
  cacheDir: path.join(cacheDirectory, 'vite'),
  publicDir: publicDirectory,
  clearScreen: false,
  plugins: [workletsPlugin],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, plugins: [workletsPlugin] } },
  build: {
    outDir: path.join(cacheDirectory, 'build'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
  server: {
    strictPort: true,
    // Every path outside `base` belongs to the API, so the server needs no CORS headers.
    proxy: {
      '^/(?!preview/)\\w': { target: process.env.PROXY_TARGET_URL, ws: true },
    },
  },
}));
