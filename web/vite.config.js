import {fileURLToPath} from 'node:url';
import {VitePWA} from 'vite-plugin-pwa';
import {createViteConfig} from './createViteConfig.js';

// The service worker lets the app start without a connection.
const offlinePlugin = VitePWA({
  injectRegister: 'script-defer',
  manifest: {
    name: 'Aisleworks',
    short_name: 'Aisleworks',
    theme_color: '#1A1C22',
    background_color: '#F3F4F6',
    icons: [{src: 'icon.svg', sizes: 'any', type: 'image/svg+xml'}],
  },
  workbox: {
    globPatterns: ['**/*.{html,js,css,ttf,wasm}'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallbackDenylist: [/^\/api\//],
    skipWaiting: true,
    clientsClaim: true,
  },
});

export default {
  ...createViteConfig({
    root: fileURLToPath(new URL('.', import.meta.url)),
    isDevelopment: false,
  }),
  plugins: [offlinePlugin],
};
