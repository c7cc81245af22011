import { join } from 'node:path';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// Libraries ship their browser halves as .web.js. The app has no such twins.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** What Metro's Babel does for reanimated on a phone. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /(mobile\/src\/|dev\/browser\/|ReanimatedSwipeable).*\.[jt]sx?$/,
      code: /react-native-(reanimated|gesture-handler)|worklet/,
    },
    handler: async (source, filename) => {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result!.code!, map: result!.map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: join(import.meta.dirname, 'browser'),
  logLevel: 'warn',
  plugins: [react(), worklets],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  server: { warmup: { clientFiles: ['./phone/startPhone.tsx'] } },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, plugins: [worklets] } },
  build: { minify: false, reportCompressedSize: false, chunkSizeWarningLimit: Infinity },
}));
