import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const { transformAsync } = createRequire(import.meta.url)(
  '@babel/core',
) as typeof import('@babel/core');

/** Libraries ship their browser code in .web.* files. The app has none. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Reanimated needs the same Babel plugin here as under Metro. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  async transform(code, filename) {
    if (filename.includes('node_modules') || !code.includes('react-native-reanimated')) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code;
  },
};

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [react(), workletsPlugin],
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: { outDir: '../../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 3000 },
}));
