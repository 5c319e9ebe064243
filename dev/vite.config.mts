import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const apiUrl = `http://127.0.0.1:${process.env.PORT ?? 8000}`;
const address = {
  host: '127.0.0.1',
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
};

// Libraries ship their browser implementations as .web files.
const extensions = [
  ...['.web.tsx', '.web.ts', '.web.js'],
  ...['.tsx', '.ts', '.mjs', '.js', '.json'],
];

// Metro accepts JSX in .js files, and React Native libraries rely on that.
const moduleTypes = { '.js': 'jsx' } as const;

/** Without this transform, Reanimated cannot track a worklet's dependencies. */
function createWorkletsPlugin(): Plugin {
  const libraryPattern =
    /node_modules\/react-native-(reanimated|gesture-handler)\//;
  const importPattern =
    /from 'react-native-(reanimated|gesture-handler|worklets)/;
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(source, filename) {
      const mayContainWorklets = filename.includes('node_modules')
        ? libraryPattern.test(filename)
        : importPattern.test(source);
      if (!mayContainWorklets || !/\.(js|tsx?)$/.test(filename)) {
        return null;
      }
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: import.meta.dirname,
    clearScreen: false,
    plugins: [createWorkletsPlugin()],
    define: {
      ...define,
      'import.meta.env.VITE_API_URL': JSON.stringify(apiUrl),
    },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions,
      // The default prefers moment's ES build, while its locales register with
      // the CommonJS build, which leaves dates in English.
      mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: {
      // Bundled on demand, each newly imported icon would reload the page.
      exclude: ['lucide-react-native'],
      include: ['react', 'react-native-svg'],
      rolldownOptions: {
        moduleTypes,
        plugins: [createWorkletsPlugin()],
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      outDir: `../build/preview-${address.port}`,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes },
    },
    server: address,
    preview: address,
  };
});
