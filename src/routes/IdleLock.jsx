import {useCallback, useEffect} from 'react';
import {AppState, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import useServices from '../hooks/session/useServices.js';
import {selectEnrolment} from '../redux/auth/authSlice.js';
import {updateIdleLock} from '../redux/badges/idleLock.js';

const CHECK_INTERVAL_MS = 1000;

/** Locks an enrolled device after its idle timeout. Touches and keys in `children`, and scans, restart it. */
export default function IdleLock({children}) {
  const dispatch = useDispatch();
  const {scanner} = useServices();
  const isEnabled = useSelector(state =>
    Boolean(selectEnrolment(state) && state.auth.token),
  );
  const handleInput = useCallback(() => {
    dispatch(updateIdleLock({hasInput: true}));
    // The touch goes on to its target.
    return false;
  }, [dispatch]);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    // A hidden browser tab does not know of the activity in other tabs.
    const checkTimeout = () =>
      AppState.currentState !== 'background' &&
      dispatch(updateIdleLock({hasInput: false}));
    checkTimeout();
    const timer = setInterval(checkTimeout, CHECK_INTERVAL_MS);
    const unsubscribe = scanner.subscribeToInput(handleInput);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isEnabled, dispatch, scanner, handleInput]);

  return (
    <View
      style={styles.fill}
      {...(isEnabled && {
        onStartShouldSetResponderCapture: handleInput,
        onKeyDownCapture: handleInput,
      })}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
