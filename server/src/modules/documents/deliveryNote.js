import {assertStatus} from '@aisleworks/domain/common/errors.js';
import {formatDate} from '@aisleworks/domain/common/format.js';
import {formatLineQty} from '@aisleworks/domain/common/packs.js';
import {TRANSFER_STATUSES} from '@aisleworks/domain/features/transfers/transferOrders.js';
import {compact, keyBy, without} from 'es-toolkit';
import {warehouseRepository} from '../warehouses/repository.js';
import {
  buildAddress,
  buildItemCell,
  createNumberColumn,
  ITEM_COLUMN,
  POSITION_COLUMN,
} from './content.js';

/** The note that travels with a transfer. It lists everything sent so far, and what of that has yet to arrive. */
export async function buildDeliveryNote({db}, order) {
  assertStatus(order, without(TRANSFER_STATUSES, 'cancelled'));
  const [source, destination] = await Promise.all(
    [order.warehouseId, order.toWarehouseId].map(id =>
      warehouseRepository.getById(db, id),
    ),
  );
  const linesByItemId = keyBy(order.lines, line => line.itemId);
  const formatQuantities = (row, fields) =>
    fields.map(field =>
      row[field] > 0
        ? formatLineQty(row[field], linesByItemId[row.itemId])
        : '–',
    );
  const codedStock = order.sentStock.filter(
    stock => stock.lotOrSerial || stock.palletCode,
  );
  const hasPallets = codedStock.some(stock => stock.palletCode);
  const progressColumns = [
    createNumberColumn('Sent'),
    createNumberColumn('In transit'),
  ];
  return {
    title: 'Delivery note',
    addresses: [
      buildAddress('Deliver to', destination.name, destination.address),
      buildAddress('From', source.name, source.address),
    ],
    details: [['Due', formatDate(order.dueDate)]],
    tables: compact([
      {
        columns: [
          POSITION_COLUMN,
          ITEM_COLUMN,
          createNumberColumn('Ordered'),
          ...progressColumns,
          createNumberColumn('To follow'),
        ],
        rows: order.lines.map((line, index) => [
          String(index + 1),
          buildItemCell(line),
          ...formatQuantities(line, [
            'qtyOrdered',
            'qtySent',
            'qtyInTransit',
            'qtyToSend',
          ]),
        ]),
      },
      codedStock.length > 0 && {
        title: hasPallets ? 'Lots, serials and pallets' : 'Lots and serials',
        columns: compact([
          ITEM_COLUMN,
          {label: 'Lot or serial', width: 100},
          hasPallets && {label: 'Pallet', width: 104},
          ...progressColumns,
        ]),
        rows: codedStock.map(stock => [
          buildItemCell(linesByItemId[stock.itemId]),
          stock.lotOrSerial,
          ...(hasPallets ? [stock.palletCode] : []),
          ...formatQuantities(stock, ['qtySent', 'qtyInTransit']),
        ]),
      },
    ]),
    note: order.note,
    signatures: ['Sent by', 'Received by'],
  };
}
