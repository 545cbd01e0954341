import {isEqual} from 'es-toolkit';
import {useSelector} from 'react-redux';
import useSession from '../../../hooks/session/useSession.js';

/** Returns `[{draftKey, lines, type, refNumber, route}]` for the user's reopened entries that are unconfirmed. */
export default function useReopenedDrafts() {
  const {user} = useSession();
  return useSelector(
    state =>
      Object.entries(state.queue.drafts)
        .filter(
          ([draftKey, {origin, lines}]) =>
            origin &&
            lines.length > 0 &&
            draftKey.startsWith(`${user.id}|${user.warehouseId}|`),
        )
        .map(([draftKey, {origin, lines}]) => ({draftKey, lines, ...origin})),
    isEqual,
  );
}
