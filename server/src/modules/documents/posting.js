import {queueShipmentEmails} from './shipmentEmails.js';

export default {
  writeRecords: (trx, {state, postings}) =>
    queueShipmentEmails(
      trx,
      postings
        // The e-mail of a shipment that a restore lost was queued at its first posting.
        .filter(posting => !posting.original)
        .map(posting => posting.storedTransaction)
        .filter(({type}) => type === 'shipment')
        .map(({refId}) => state.get('salesOrders', refId)),
    ),
};
