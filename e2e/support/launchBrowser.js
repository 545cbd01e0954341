import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium} from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Chromium reads only the last --disable-features, so ours has to repeat Playwright's list.
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning',
];

// These start renderer processes for each context that no page uses, at about 2 s of CPU time.
const PRELOADING_FEATURES = [
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
];

function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export function getLaunchOptions(args = [], disabledFeatures = []) {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${[...PLAYWRIGHT_DISABLED_FEATURES, ...PRELOADING_FEATURES, ...disabledFeatures]}`,
      ...args,
    ],
  };
}

export function launchBrowser(args, disabledFeatures) {
  return chromium.launch(getLaunchOptions(args, disabledFeatures));
}

/**
 * Launches Chromium with the least CPU time per page load, which benchmarks must not use. A reload
 * reuses the compiled bundle and the frame's compositor, and V8 optimizes only very hot functions.
 */
export function launchTestBrowser(args = []) {
  return launchBrowser(
    [
      '--js-flags=--invocation-count-for-maglev=10000 --invocation-count-for-turbofan=50000',
      ...args,
    ],
    ['BackgroundResourceFetch', 'RenderDocument', 'ScriptStreaming'],
  );
}
