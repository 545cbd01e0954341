import {sendRequest} from '../../redux/requests.js';
import useServices from '../session/useServices.js';
import useSession from '../session/useSession.js';

/** A confirmation waits for the lookup, so it must not take as long as other requests. */
const LOOKUP_TIMEOUT_MS = 3000;

/** Returns `lookUpSerials(serials)`, which resolves with the server's records of them, or with none when offline. */
export default function useSerialLookup() {
  const {store} = useServices();
  const {isOnline} = useSession();
  return async serials => {
    const request = {
      method: 'POST',
      url: '/serials/lookup',
      data: {serials},
      timeout: LOOKUP_TIMEOUT_MS,
    };
    const page = isOnline
      ? await store.dispatch(sendRequest(request)).catch(() => null)
      : null;
    return page?.data ?? [];
  };
}
