import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';

const resolvePath = relativePath =>
  fileURLToPath(new URL(relativePath, import.meta.url));

// Libraries ship `.web.js` files; the app has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const UNCOMPILED_LIBRARY_PATTERN =
  /node_modules\/(react-native-actions-sheet|react-native-qrcode-svg)\/|ReanimatedSwipeable/;
const JSX_OR_WORKLET_PATTERN = /<\/|\/>|react-native-reanimated/;

/** Compiles JSX in `.js` files and Reanimated's worklets, as Metro's Babel step does. */
const reactNativeBabel = {
  name: 'react-native-babel',
  enforce: 'pre',
  async transform(code, id) {
    const isCandidate =
      !id.includes('node_modules') || UNCOMPILED_LIBRARY_PATTERN.test(id);
    if (
      !isCandidate ||
      !id.endsWith('.js') ||
      !JSX_OR_WORKLET_PATTERN.test(code)
    ) {
      return null;
    }
    return transformAsync(code, {
      filename: id,
      configFile: false,
      sourceMaps: true,
      plugins: [
        ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
        'react-native-worklets/plugin',
      ],
    });
  },
};

export default defineConfig(({mode}) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
    'process.env': JSON.stringify({NODE_ENV: mode}),
  };
  return {
    root: resolvePath('.'),
    cacheDir: resolvePath('../node_modules/.vite'),
    plugins: [reactNativeBabel],
    define,
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      include: ['react/jsx-runtime'],
      rolldownOptions: {
        plugins: [reactNativeBabel],
        resolve: {extensions: EXTENSIONS},
        moduleTypes: {'.js': 'jsx'},
        transform: {define},
      },
    },
    build: {minify: false, rolldownOptions: {moduleTypes: {'.js': 'jsx'}}},
    server: {host: '127.0.0.1'},
  };
});
