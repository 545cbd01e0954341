import {sendShipmentEmails} from './shipmentEmails.js';

export default [
  {name: 'sendShipmentEmails', intervalMs: 5000, run: sendShipmentEmails},
];
