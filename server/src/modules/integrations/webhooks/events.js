import {ORDER_COLLECTIONS} from '@aisleworks/domain/common/orderKinds.js';
import {groupBy, keyBy, pick, uniq, uniqBy} from 'es-toolkit';
import {queryInChunks} from '../../../database/bulk.js';
import {
  LINE_ITEM_LOOKUPS,
  readRow,
  selectColumns,
} from '../../../records/rows.js';
import {findStockTotals} from '../../ledger/queries/stockTotals.js';
import {
  findEntries,
  findTransactions,
} from '../../ledger/queries/transactions.js';

const POSTED_EVENT_TYPE = 'stockTxns.posted';

function createPartnerLookups(partner) {
  return {
    [`${partner}Name`]: [`${partner}Id`, `${partner}s`, 'name'],
    [`${partner}ExternalId`]: [`${partner}Id`, `${partner}s`, 'externalId'],
  };
}

/** The public name of each collection's documents, and the fields that identify one in an event. */
const DOCUMENT_SELECTIONS = {
  salesOrders: {
    name: 'salesOrder',
    table: 'sales_orders',
    columns: [
      'id',
      'number',
      'externalId',
      'customerId',
      'customerReference',
      'backorderOfId',
    ],
    lookups: createPartnerLookups('customer'),
  },
  purchaseOrders: {
    name: 'purchaseOrder',
    table: 'purchase_orders',
    columns: ['id', 'number', 'supplierId'],
    lookups: createPartnerLookups('supplier'),
  },
  workOrders: {
    name: 'workOrder',
    table: 'work_orders',
    columns: ['id', 'number', 'itemId'],
    lookups: {sku: LINE_ITEM_LOOKUPS.sku},
  },
  transferOrders: {
    name: 'transferOrder',
    table: 'transfer_orders',
    columns: ['id', 'number', 'toWarehouseId'],
  },
  quotes: {
    name: 'quote',
    table: 'quotes',
    columns: ['id', 'number', 'customerId'],
    lookups: {
      ...createPartnerLookups('customer'),
      opportunityExternalId: ['opportunityId', 'opportunities', 'externalId'],
    },
  },
};

const LINE_SELECTION = {
  columns: ['txnId', 'itemId', 'lotOrSerial', 'qty'],
  lookups: {
    sku: LINE_ITEM_LOOKUPS.sku,
    fromBinCode: ['fromBinId', 'bins', 'code'],
    toBinCode: ['toBinId', 'bins', 'code'],
  },
};

/** The transaction types with an event of their own, and the submitted fields that it repeats. */
const TRANSACTION_EVENTS = {
  receipt: {type: 'receipt.posted', fields: []},
  shipment: {
    type: 'shipment.posted',
    fields: ['carrier', 'trackingNo', 'cartons'],
  },
  rentalOut: {
    type: 'rental.checkedOut',
    fields: ['customerId', 'rentalType', 'dueDate'],
  },
  rentalIn: {type: 'rental.checkedIn', fields: []},
};

async function loadDocuments(db, references) {
  const documents = [];
  for (const [collection, selection] of Object.entries(DOCUMENT_SELECTIONS)) {
    const ids = references
      .filter(reference => reference.collection === collection)
      .map(reference => reference.id);
    documents.push(
      await queryInChunks(uniq(ids), part =>
        selectColumns(db, selection).whereIn('id', part),
      ),
    );
  }
  return keyBy(documents.flat(), document => document.id);
}

async function loadOnHand(db, lines) {
  const rows = await findStockTotals(db, uniq(lines.map(line => line.itemId)));
  return new Map(rows.map(row => [row.warehouseId + row.itemId, row.qty]));
}

function getDocumentReference({type, data}) {
  return type === POSTED_EVENT_TYPE
    ? {collection: ORDER_COLLECTIONS[data.refType], id: data.refId}
    : {collection: type.replace(/\.statusChanged$/, ''), id: data.id};
}

async function loadContext(db, feedEvents) {
  const txnIds = feedEvents
    .filter(event => event.type === POSTED_EVENT_TYPE)
    .map(event => event.data.id);
  const entries = await findEntries(db, txnIds, LINE_SELECTION);
  const lines = entries.filter(entry => entry.qty > 0);
  return {
    documentsById: await loadDocuments(
      db,
      feedEvents.map(getDocumentReference),
    ),
    transactionsById: keyBy(await findTransactions(db, txnIds), ({id}) => id),
    linesByTxnId: groupBy(lines, line => line.txnId),
    onHandByKey: await loadOnHand(db, lines),
  };
}

function addConditions(lines, checkIn) {
  const submittedLines = new Map(
    checkIn.lines.map(line => [line.lotOrSerial, line]),
  );
  return lines.map(line => {
    const submittedLine = submittedLines.get(line.lotOrSerial);
    return {
      ...line,
      conditionNote: submittedLine?.conditionNote ?? checkIn.conditionNote,
      needsRepair: submittedLine?.needsRepair ?? checkIn.needsRepair ?? false,
    };
  });
}

function buildTransactionEvents(
  {warehouseId, data: {id, type, refId}},
  context,
) {
  const {payload, refType} = context.transactionsById[id];
  const lines = (context.linesByTxnId[id] ?? []).map(({txnId, ...line}) =>
    readRow(line, {lotOrSerial: 'optionalCode'}),
  );
  const data = {
    id,
    type,
    warehouseId,
    refType,
    refId: refId ?? null,
    order: context.documentsById[refId] ?? null,
    lines: type === 'rentalIn' ? addConditions(lines, payload) : lines,
  };
  const items = uniqBy(lines, line => line.itemId).map(({itemId, sku}) => ({
    itemId,
    sku,
    onHand: context.onHandByKey.get(warehouseId + itemId) ?? 0,
  }));
  const typeEvent = TRANSACTION_EVENTS[type];
  return [
    typeEvent && {
      type: typeEvent.type,
      data: {...data, ...pick(payload, typeEvent.fields)},
    },
    lines.length > 0 && {type: 'stock.changed', data: {...data, items}},
  ].filter(Boolean);
}

function buildStatusEvents(feedEvent, {documentsById}) {
  const {warehouseId, data} = feedEvent;
  const selection =
    DOCUMENT_SELECTIONS[getDocumentReference(feedEvent).collection];
  return selection
    ? [
        {
          type: `${selection.name}.statusChanged`,
          data: {...data, warehouseId, ...documentsById[data.id]},
        },
      ]
    : [];
}

/** Maps change feed events `[{type, data, warehouseId, timestamp}]` to public `[{type, timestamp, data}]`. */
export async function buildPublicEvents(db, feedEvents) {
  const context = await loadContext(db, feedEvents);
  return feedEvents.flatMap(feedEvent => {
    const buildEvents =
      feedEvent.type === POSTED_EVENT_TYPE
        ? buildTransactionEvents
        : buildStatusEvents;
    return buildEvents(feedEvent, context).map(event => ({
      ...event,
      timestamp: feedEvent.timestamp,
    }));
  });
}
