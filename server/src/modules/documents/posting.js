import {queueShipmentEmails} from './shipmentEmails.js';

export default {
  writeRecords: (trx, {state, postings}) =>
    queueShipmentEmails(
      trx,
      postings
        .map(posting => posting.storedTransaction)
        .filter(({type}) => type === 'shipment')
        .map(({refId}) => state.get('salesOrders', refId)),
    ),
};
