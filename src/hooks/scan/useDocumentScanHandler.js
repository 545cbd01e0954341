import {foldCase, getLotId} from '@aisleworks/domain/common/codes.js';
import {listUnreturnedShipments} from '@aisleworks/domain/features/serials/shippedSerials.js';
import {
  matchDocuments,
  resolveScan,
} from '@aisleworks/domain/scanning/resolveScan.js';
import {useNavigation} from '@react-navigation/native';
import {uniqBy} from 'es-toolkit';
import {useRef} from 'react';
import {sendRequest} from '../../redux/requests.js';
import useServices from '../session/useServices.js';
import useSession from '../session/useSession.js';
import useScanHandler from './useScanHandler.js';
import useSerialLookup from './useSerialLookup.js';

/** Another device may just have filled a tote that is empty in the replica. */
const isUnresolved = ({kind}) => kind === 'unknown' || kind === 'tote';

function combineMatches(value, matches) {
  const results = matches.map(match => ({...match, value}));
  return results.length > 1
    ? {kind: 'ambiguous', value, matches: results}
    : results[0];
}

function resolveRemoteDocuments(value, documents) {
  return combineMatches(
    value,
    documents.map(({collection, ...record}) => ({
      kind: 'document',
      isRemote: true,
      collection,
      record,
    })),
  );
}

/** Returns the resolution for `lots` (`[{itemId, lotOrSerial}]`) that are no longer in stock, if any. */
function resolvePastLots(state, value, lots) {
  const matches = uniqBy(lots, getLotId).map(({itemId, lotOrSerial}) => ({
    kind: 'item',
    item: state.get('items', itemId),
    lotOrSerial,
  }));
  return combineMatches(
    value,
    matches.filter(match => match.item),
  );
}

/** Returns the lots and serials `value` that the replica's orders have shipped, or its claims have taken in. */
function listCustomerSerials(state, value) {
  return [
    ...listUnreturnedShipments(state, value),
    ...state
      .find('warrantyClaims', 'foldedSerial', foldCase(value))
      .map(({itemId, serial}) => ({itemId, lotOrSerial: serial})),
  ];
}

/** A lot with the number of an order would otherwise hide that order. */
function addHiddenDocuments(state, resolution) {
  const {value, matches = [resolution]} = resolution;
  return matches[0].isLotMatch
    ? combineMatches(value, [
        ...matchDocuments(state, foldCase(value)),
        ...matches,
      ])
    : resolution;
}

/**
 * A `useScanHandler` that answers an unknown code at once, and then asks the server whether it is the
 * number of a document or carton. A match that the replica does not hold reaches `handleResolution`
 * as a `document` with `isRemote`, whose `record` has only `id`, `number` and `status`. With
 * `findsPastSerials`, a serial that has left the warehouse reaches it as an `item`.
 */
export default function useDocumentScanHandler(
  handleResolution,
  {findsPastSerials} = {},
) {
  const lookUpSerials = useSerialLookup();
  const navigation = useNavigation();
  const {store, syncEngine, getWarehouseState} = useServices();
  const {isOnline} = useSession();
  const lastResolutionRef = useRef(null);

  async function lookUpCode(resolution) {
    const {value} = resolution;
    // After a failed lookup the local answer remains on screen.
    const [documents, serials] = await Promise.all([
      store
        .dispatch(sendRequest({url: '/documents', params: {number: value}}))
        .then(
          page => page.data,
          () => [],
        ),
      findsPastSerials ? lookUpSerials([value]) : [],
    ]);
    if (documents.length === 0 && serials.length === 0) {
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
        isUnresolved(localResolution)
          ? (resolveRemoteDocuments(value, documents) ??
              resolvePastLots(state, value, serials) ?? {
                ...localResolution,
                isRemote: true,
              })
          : localResolution,
      );
    }
  }

  const scan = useScanHandler((scanResolution, state) => {
    const {kind, value} = scanResolution;
    const resolution =
      (findsPastSerials &&
        kind === 'unknown' &&
        resolvePastLots(state, value, listCustomerSerials(state, value))) ||
      addHiddenDocuments(state, scanResolution);
    lastResolutionRef.current = resolution;
    if (
      isUnresolved(resolution) &&
      !resolution.epc &&
      !resolution.isRemote &&
      isOnline
    ) {
      lookUpCode(resolution);
    }
    return handleResolution(resolution, state);
  });
  return scan;
}
