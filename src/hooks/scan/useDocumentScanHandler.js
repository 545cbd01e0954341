import {resolveScan} from '@aisleworks/domain/scanning/resolveScan.js';
import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {sendRequest} from '../../redux/requests.js';
import useServices from '../session/useServices.js';
import useSession from '../session/useSession.js';
import useScanHandler from './useScanHandler.js';

function buildRemoteResolution(value, documents) {
  const matches = documents.map(({collection, ...record}) => ({
    kind: 'document',
    isRemote: true,
    value,
    collection,
    record,
  }));
  return matches.length === 1
    ? matches[0]
    : {kind: 'ambiguous', value, matches};
}

/**
 * A `useScanHandler` that answers an unknown code at once, and then asks the server whether it is the
 * number of a document or carton. A match that the replica does not hold reaches `handleResolution`
 * as a `document` with `isRemote`, whose `record` has only `id`, `number` and `status`.
 */
export default function useDocumentScanHandler(handleResolution) {
  const navigation = useNavigation();
  const {store, syncEngine, getWarehouseState} = useServices();
  const {isOnline} = useSession();
  const lastResolutionRef = useRef(null);

  async function lookUpDocument(resolution) {
    const {value} = resolution;
    // After a failed lookup the local answer remains on screen.
    const page = await store
      .dispatch(sendRequest({url: '/documents', params: {number: value}}))
      .catch(() => null);
    if (!page?.data.length) {
      return;
    }
    // The document may be newer than the last sync.
    await syncEngine.runSync();
    const state = getWarehouseState(store.getState());
    if (
      state &&
      lastResolutionRef.current === resolution &&
      navigation.isFocused()
    ) {
      const localResolution = resolveScan(state, {value});
      scan.applyResolution(
        localResolution.kind === 'unknown'
          ? buildRemoteResolution(value, page.data)
          : localResolution,
      );
    }
  }

  const scan = useScanHandler((resolution, state) => {
    lastResolutionRef.current = resolution;
    if (resolution.kind === 'unknown' && !resolution.epc && isOnline) {
      lookUpDocument(resolution);
    }
    return handleResolution(resolution, state);
  });
  return scan;
}
