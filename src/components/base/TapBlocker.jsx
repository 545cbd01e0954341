import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {subscribeToTapBlocking} from '../../utils/tapBlocking.js';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Covers the app with a transparent view for one double-tap interval after `blockTaps`. Scans still arrive. */
export default function TapBlocker() {
  const [isBlocking, setIsBlocking] = useState(false);

  useEffect(() => subscribeToTapBlocking(() => setIsBlocking(true)), []);
  useEffect(() => {
    const timer =
      isBlocking &&
      setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isBlocking]);

  return isBlocking ? (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
    />
  ) : null;
}
