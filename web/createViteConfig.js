import {fileURLToPath} from 'node:url';

const EXTENSIONS = ['.web.js', '.web.jsx', '.mjs', '.js', '.jsx', '.json'];

// React Native packages publish JSX in .js files.
const ROLLDOWN_OPTIONS = {moduleTypes: {'.js': 'jsx'}};

/** Returns the Vite settings that run React Native source in a browser. */
export function createViteConfig({root, isDevelopment}) {
  return {
    root,
    publicDir: fileURLToPath(new URL('./public', import.meta.url)),
    define: {__DEV__: isDevelopment, global: 'globalThis'},
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {...ROLLDOWN_OPTIONS, resolve: {extensions: EXTENSIONS}},
    },
    build: {
      outDir: fileURLToPath(new URL('../dist', import.meta.url)),
      emptyOutDir: true,
      chunkSizeWarningLimit: 3000,
      rolldownOptions: {
        ...ROLLDOWN_OPTIONS,
        checks: {moduleLevelDirective: false},
      },
    },
  };
}
