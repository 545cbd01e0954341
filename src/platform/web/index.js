import cancelTap from './cancelTap.js';
import {storage} from './fencedStorage.js';
import files from './files.js';
import playTone, {prepareTones} from './playTone.js';
import printing from './printing.js';
import scanning from './scanning.js';
import subscribeToShortcut from './subscribeToShortcut.js';
import tabs from './tabs.js';
import trapFocus from './trapFocus.js';

const NETWORK_EVENTS = ['online', 'offline', 'focus'];

export default {
  storage,
  tabs,
  serverUrl: window.location.origin,
  deviceName: [
    'Browser',
    navigator.userAgentData?.platform ?? navigator.platform,
  ].join(' · '),

  hasMouse: !window.matchMedia('(pointer: coarse)').matches,
  haptics: {
    signalError: () => navigator.vibrate?.([80, 60, 80]),
    signalSuccess: () => navigator.vibrate?.(15),
    signalCompletion: () => navigator.vibrate?.([15, 60, 15, 60, 40]),
  },
  playTone,
  prepareTones,

  /** Calls `listener` when the connection may have changed. */
  subscribeToNetwork(listener) {
    NETWORK_EVENTS.forEach(name => window.addEventListener(name, listener));
    return () =>
      NETWORK_EVENTS.forEach(name =>
        window.removeEventListener(name, listener),
      );
  },

  /** Makes the browser ask before a reload or close while `hasUnsavedWork()`. Returns the unsubscribe function. */
  preventUnload(hasUnsavedWork) {
    const cancelUnload = event => hasUnsavedWork() && event.preventDefault();
    window.addEventListener('beforeunload', cancelUnload);
    return () => window.removeEventListener('beforeunload', cancelUnload);
  },

  /** Loads the server's current build instead of the one that the service worker holds. */
  async updateApp() {
    await (await navigator.serviceWorker?.getRegistration())?.unregister();
    window.location.reload();
  },
  copyText: text => navigator.clipboard.writeText(text),
  shareText: ({title, text}) =>
    files.saveFile({
      name: `${title}.txt`,
      blob: new Blob([text], {type: 'text/plain'}),
    }),

  cancelTap,
  trapFocus,
  subscribeToShortcut,
  shortcutModifier: navigator.platform.startsWith('Mac') ? '⌘' : 'Ctrl',
  files,
  ...scanning,
  ...printing,
};
