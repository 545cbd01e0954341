import {useSelector} from 'react-redux';
import {saveDraft} from '../../redux/queue/queueSlice.js';
import useServices from '../session/useServices.js';
import useSession from '../session/useSession.js';

export function getDraftKey(user, name, refId = '') {
  return [user.id, user.warehouseId, name, refId].join('|');
}

/** The user's draft of the task `name`, which survives leaving the screen and a restart. Null removes it. */
export default function useStoredDraft(name, refId) {
  const {store} = useServices();
  const draftKey = getDraftKey(useSession().user, name, refId);
  const selectDraft = state => state.queue.drafts[draftKey];
  return {
    draftKey,
    storedDraft: useSelector(selectDraft),
    /** Reads from the store, because several scans can arrive between two renders. */
    readDraft: () => selectDraft(store.getState()),
    storeDraft: draft => store.dispatch(saveDraft({draftKey, draft})),
  };
}
