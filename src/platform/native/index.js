import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {AppState, Platform, Share} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import files from './files.js';
import printing from './printing.js';
import scanning from './scanning.js';
import {createTonePlayer} from './sound.js';
import {flushStorage, storage} from './storage.js';

// The API's own responses decide whether the app is online; the default probe calls an outside host.
NetInfo.configure({reachabilityShouldRun: () => false});

const HAPTIC_OPTIONS = {
  enableVibrateFallback: true,
  ignoreAndroidSystemSettings: true,
};

export default {
  storage,
  flushStorage,
  deviceName:
    Platform.OS === 'android'
      ? Platform.constants.Model
      : `${Platform.constants.systemName} ${Platform.Version}`,

  haptics: {
    signalError: () => trigger('notificationError', HAPTIC_OPTIONS),
    signalSuccess: () => trigger('impactLight'),
    signalCompletion: () => trigger('notificationSuccess'),
  },
  playTone: createTonePlayer(),

  /** Calls `listener` when the connection may have changed. */
  subscribeToNetwork(listener) {
    const unsubscribe = NetInfo.addEventListener(listener);
    const subscription = AppState.addEventListener('change', listener);
    return () => {
      unsubscribe();
      subscription.remove();
    };
  },

  copyText: async text => Clipboard.setString(text),
  shareText: ({title, text}) =>
    Share.share({title, message: text}, {subject: title}),
  files,
  ...scanning,
  ...printing,
};
