import {useLayoutEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectReplicaScope} from '../../redux/auth/authSlice.js';

/**
 * Returns true for one commit when the user, role or warehouse changes. A browser tab that was hidden
 * meanwhile gets the new session and its replica in one step, without a signed-out or loading state.
 */
export default function useIsSessionChanging() {
  const sessionKey = useSelector(
    state => `${state.auth.user?.id}|${selectReplicaScope(state)}`,
  );
  const [committedKey, setCommittedKey] = useState(sessionKey);
  useLayoutEffect(() => setCommittedKey(sessionKey), [sessionKey]);
  return sessionKey !== committedKey;
}
