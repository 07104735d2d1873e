import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin, type ProxyOptions } from 'vite';

const WORKLET_HINT = /react-native-reanimated|react-native-gesture-handler|['"]worklet['"]/;
/** The `.web.*` variants are the libraries' own. The app has none. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

/** Applies the Babel plugin that Metro applies on the phone. Without it gestures do nothing. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      if (!/\.[jt]sx?$/.test(id) || id.includes('/deps') || !WORKLET_HINT.test(code)) return null;
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: null } : null;
    },
  };
}

/** The preview reaches the server under its own origin, so the server needs no CORS rules. */
function createApiProxy(serverUrl: string): Record<string, ProxyOptions> {
  return {
    '/api': {
      target: serverUrl,
      ws: true,
      secure: false,
      rewrite: path => path.slice('/api'.length),
    },
  };
}

export default defineConfig(({ mode }) => {
  const { DEV_HOST, DEV_PORT = '4000', PREVIEW_PORT = '5173' } = process.env;
  const define = { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' };
  return {
    root: fileURLToPath(new URL('preview', import.meta.url)),
    cacheDir: fileURLToPath(new URL('../build/vite', import.meta.url)),
    clearScreen: false,
    plugins: [createWorkletsPlugin(), react()],
    define,
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions,
      mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    server: {
      host: '127.0.0.1',
      port: Number(PREVIEW_PORT),
      strictPort: true,
      proxy: createApiProxy(
        DEV_HOST ? `https://${DEV_HOST}:${DEV_PORT}` : `http://127.0.0.1:${DEV_PORT}`,
      ),
    },
    build: {
      outDir: fileURLToPath(new URL('../build/preview', import.meta.url)),
      emptyOutDir: true,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes,
        input: ['index.html', 'app.html'].map(name =>
          fileURLToPath(new URL(`preview/${name}`, import.meta.url)),
        ),
      },
    },
  };
});
