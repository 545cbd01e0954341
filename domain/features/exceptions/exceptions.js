import {defineRecord} from '../../common/defineRecord.js';
import {createUserNameLookup} from '../../common/users.js';

export const EXCEPTION_STATUSES = ['open', 'resolved'];

/** The actions that resolve each kind of exception. */
export const EXCEPTION_ACTIONS = {
  approval: ['approve', 'decline'],
  discard: ['review'],
};

/** Something that needs a manager. Its subject is a transaction and, where given, an order or a lot. */
export const exceptionRecord = defineRecord({
  collection: 'stockExceptions',
  label: 'exception',
  isWarehouseScoped: true,
  replicaPermission: 'lookup',
  fields: {
    warehouseId: {replica: true},
    kind: {replica: true},
    status: {replica: true},
    txnId: {replica: true},
    refType: {replica: true},
    refId: {replica: true},
    itemId: {replica: false},
    lotOrSerial: {replica: false},
    details: {type: 'json', replica: false},
    userId: {replica: false},
    userName: {lookup: createUserNameLookup('userId'), replica: false},
    resolution: {replica: false},
    resolvedById: {replica: false},
    resolvedByName: {
      lookup: createUserNameLookup('resolvedById'),
      replica: false,
    },
  },
});
