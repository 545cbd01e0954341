import {noop} from 'es-toolkit';
import {createRoot} from 'react-dom/client';
import App from '../src/App.jsx';
import {createTabServices} from '../src/redux/tabs/tabServices.js';
import './page.css';

/** Renders the app into `#root` with the given platform adapters. */
export function mountApp(platform) {
  // Sign-in has no icons, so the browser would start this download only when Home is already shown.
  document.fonts.load('1em MaterialDesignIcons').catch(noop);
  // Asks the browser not to evict the queue when disk space runs low.
  navigator.storage.persist();
  createRoot(document.getElementById('root')).render(
    <App platform={platform} createServices={createTabServices} />,
  );
}
