import {noop} from 'es-toolkit';
import {createRoot} from 'react-dom/client';
import App from '../src/App.jsx';
import EmptyState from '../src/components/base/EmptyState.jsx';
import i18n from '../src/locales/i18n.js';
import {acquireTabStorage} from '../src/platform/web/tabLock.js';
import './page.css';

/** Renders the app into `#root` with the given platform adapters. */
export async function mountApp(platform) {
  // Sign-in has no icons, so the browser would start this download only when Home is already shown.
  document.fonts.load('1em MaterialDesignIcons').catch(noop);
  const root = createRoot(document.getElementById('root'));
  const storage = await acquireTabStorage(platform.storage, () =>
    root.render(
      <EmptyState
        icon="tab"
        title={i18n.t('otherTab.title')}
        message={i18n.t('otherTab.message')}
        action={{
          label: i18n.t('otherTab.action'),
          onPress: () => window.location.reload(),
        }}
      />,
    ),
  );
  // Asks the browser not to evict the queue when disk space runs low.
  navigator.storage.persist();
  root.render(<App platform={{...platform, storage}} />);
}
