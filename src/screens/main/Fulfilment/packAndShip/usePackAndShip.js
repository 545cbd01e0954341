import {createStatusError} from '@aisleworks/domain/common/errors.js';
import {createFulfilmentError} from '@aisleworks/domain/features/fulfilment/errors.js';
import {
  buildPackAndShip,
  calculateWeight,
  canPackAndShip,
} from '@aisleworks/domain/features/fulfilment/packAndShip.js';
import {
  assertTrackingNumber,
  findTrackingQuestion,
  isUnassignedCode,
} from '@aisleworks/domain/features/fulfilment/trackingNumber.js';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {v7 as createUuid} from 'uuid';
import useDocumentScanHandler from '../../../../hooks/scan/useDocumentScanHandler.js';
import useNavigationScheduler from '../../../../hooks/scan/useNavigationScheduler.js';
import useQuestion from '../../../../hooks/scan/useQuestion.js';
import {rejectResolution} from '../../../../hooks/scan/useScanHandler.js';
import useScanRoute from '../../../../hooks/scan/useScanRoute.js';
import useWarehouse from '../../../../hooks/session/useWarehouse.js';
import {confirmWithFeedback} from '../../../../redux/feedback.js';
import {confirmTransactions} from '../../../../redux/queue/queueActions.js';
import {updateSettings} from '../../../../redux/settingsSlice.js';

/** Handles the scans of a packing station: a tote or order opens that order, and a tracking number ships it. */
export default function usePackAndShip(orderId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {state} = useWarehouse();
  const askQuestion = useQuestion();
  const getScanRoute = useScanRoute();
  const scheduleNavigation = useNavigationScheduler();
  const carrier = useSelector(reduxState => reduxState.settings.lastCarrier);
  const [typedWeight, setTypedWeight] = useState({});
  // `{order, trackingNo, isShipping}` while the carrier and weight are asked for.
  const [detailsRequest, setDetailsRequest] = useState(null);
  // A tracking number can arrive before the scanned tote's order has rendered.
  const orderIdRef = useRef(orderId);
  useEffect(() => {
    orderIdRef.current = orderId;
  }, [orderId]);

  function selectOrder(id) {
    orderIdRef.current = id;
    navigation.setParams({id});
  }

  function getDetails(order) {
    return {
      carrier,
      weightKg:
        typedWeight.orderId === order.id
          ? typedWeight.weightKg
          : calculateWeight(state, order.pickedStock),
    };
  }

  async function shipOrder(order, {weightKg, ...details}) {
    const carton = {id: createUuid(), weightKg};
    await dispatch(
      confirmWithFeedback(
        confirmTransactions(buildPackAndShip(order, {carton, ...details})),
      ),
    );
    if (orderIdRef.current === order.id) {
      scan.setOutcome({kind: 'shipped', number: order.number, ...details});
    }
  }

  async function startShipment(order, trackingNo, question) {
    const details = getDetails(order);
    if (question && !(await askQuestion(question))) {
      return;
    }
    if (details.carrier && details.weightKg) {
      await shipOrder(order, {...details, trackingNo});
    } else {
      setDetailsRequest({order, trackingNo, isShipping: true});
    }
  }

  function openOrder(resolution, currentState) {
    const order = currentState.get(
      'salesOrders',
      (resolution.record ?? resolution.order).id,
    );
    if (order && canPackAndShip(order)) {
      return selectOrder(order.id);
    }
    selectOrder(undefined);
    const route = getScanRoute(resolution, currentState);
    if (!route) {
      throw createStatusError(order ?? resolution.record);
    }
    scheduleNavigation(resolution, () => navigation.navigate(...route));
  }

  const scan = useDocumentScanHandler((resolution, currentState) => {
    const {kind, collection, value, epc, isEpcAssumed} = resolution;
    if (collection === 'salesOrders' || kind === 'carton') {
      return openOrder(resolution, currentState);
    }
    // The label that follows an unrecognized tote must not ship the previous order.
    if (kind === 'tote' || kind === 'ambiguous') {
      selectOrder(undefined);
    }
    if (!isUnassignedCode(resolution) || (epc && !isEpcAssumed)) {
      return rejectResolution(resolution);
    }
    const order = currentState.get('salesOrders', orderIdRef.current);
    if (!order || !canPackAndShip(order)) {
      throw createFulfilmentError('TOTE_FIRST');
    }
    assertTrackingNumber(resolution);
    startShipment(
      order,
      value,
      findTrackingQuestion(currentState, resolution),
    ).catch(scan.reportError);
  });

  return {
    scan,
    selectOrder,
    getDetails,
    detailsRequest,
    setDetailsRequest,
    async saveDetails(details) {
      const {order, trackingNo, isShipping} = detailsRequest;
      // The next tracking number ships without a question, so it must not get an untracked parcel's carrier.
      if (trackingNo || !isShipping) {
        dispatch(updateSettings({lastCarrier: details.carrier}));
      }
      setTypedWeight({orderId: order.id, weightKg: details.weightKg});
      if (isShipping) {
        await shipOrder(order, {...details, trackingNo});
      }
    },
  };
}
