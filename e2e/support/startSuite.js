import assert from 'node:assert/strict';
import {after, afterEach} from 'node:test';
import {createTestBackend} from '../../dev/testing/testBackend.js';
import AppDriver, {VIEWPORTS} from './AppDriver.js';
import {launchTestBrowser} from './launchBrowser.js';
import {WEB_ROOTS} from './webRoots.js';

const ACTION_TIMEOUT_MS = Number(process.env.ACTION_TIMEOUT_MS ?? 30_000);

/** Each new page and its service worker download 5 MB of assets. */
async function skipAssetCompression(request) {
  if (request.url.startsWith('/assets/')) {
    request.headers['x-no-compression'] = 'true';
  }
}

/**
 * Starts the real server on an empty database, and Chromium, for one test file. Returns the test
 * backend plus `url` and `openApp`. Pages close after each test, which fails if one logged an error.
 * `build` selects the production app or the dev page; `prepareBackend` runs before it listens.
 * With `keepsPages`, the tests share their pages.
 */
export async function startSuite({
  build = 'production',
  browserArgs,
  prepareBackend,
  keepsPages,
  ...backendOptions
} = {}) {
  const [backend, browser] = await Promise.all([
    createTestBackend({webRoot: WEB_ROOTS[build], ...backendOptions}),
    launchTestBrowser(browserArgs),
  ]);
  backend.app.addHook('onRequest', skipAssetCompression);
  await prepareBackend?.(backend);
  const url = await backend.app.listen({host: '127.0.0.1', port: 0});
  const pageErrors = [];

  afterEach(async () => {
    if (!keepsPages) {
      await Promise.all(browser.contexts().map(context => context.close()));
    }
    // The tests of one file would otherwise exceed the limit on sign-in codes per address.
    await backend.db('rate_limits').delete();
    assert.deepEqual(pageErrors.splice(0), []);
  });

  after(async () => {
    await browser.close();
    await backend.close();
  });

  /** Opens the app on a new device, signed in as the test login of `role` when one is given. */
  async function openApp(role, contextOptions) {
    const context = await browser.newContext({
      viewport: VIEWPORTS.phone,
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.on('weberror', webError => pageErrors.push(webError.error().stack));
    context.on('console', message => {
      if (
        message.type() === 'error' &&
        !message.text().startsWith('Failed to load resource')
      ) {
        pageErrors.push(message.text());
      }
    });
    const app = new AppDriver(await context.newPage(), backend);
    await app.page.goto(url);
    if (role) {
      await app.signIn(role);
    }
    return app;
  }

  return {...backend, url, openApp};
}
