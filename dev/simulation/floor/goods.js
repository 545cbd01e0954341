import {range, sum} from 'es-toolkit';

const MAX_SHELF_LIFE_DAY_COUNT = 25;

export function createGtin(index) {
  const digits = `04012345${String(index).padStart(5, '0')}`;
  const total = sum(
    [...digits].map((digit, position) => digit * (position % 2 === 0 ? 3 : 1)),
  );
  return digits + ((10 - (total % 10)) % 10);
}

/** Returns `qty` of `item` as newly labelled stock. */
export function createGoods(simulation, item, qty) {
  const createCode = prefix => `${prefix}-${(simulation.labelCount += 1)}`;
  if (item.tracking === 'serial') {
    return range(qty).map(() => ({
      itemId: item.id,
      lotOrSerial: createCode('SN'),
      qty: 1,
    }));
  }
  const expiryTime = new Date();
  expiryTime.setUTCDate(
    expiryTime.getUTCDate() +
      simulation.random.drawInteger(1, MAX_SHELF_LIFE_DAY_COUNT),
  );
  return [
    {
      itemId: item.id,
      qty,
      ...(item.tracking === 'lot' && {
        lotOrSerial: createCode('LOT'),
        expiryDate: expiryTime.toISOString().slice(0, 10),
      }),
    },
  ];
}

export const formatLabelDate = date => date.replaceAll('-', '').slice(2);

/** Returns the barcodes that a worker scans for `stock`: plain ones for single units, otherwise a GS1 label. */
export function listBarcodes(item, {lotOrSerial, expiryDate, qty}) {
  if (item.tracking === 'serial') {
    return [item.barcode, lotOrSerial];
  }
  const isWeighed = item.uom === 'KG';
  if (!lotOrSerial && !isWeighed && qty <= 2) {
    return Array(qty).fill(item.barcode);
  }
  return [
    [
      `(01)${item.barcode}`,
      expiryDate ? `(17)${formatLabelDate(expiryDate)}` : '',
      isWeighed ? `(3102)${String(qty * 100).padStart(6, '0')}` : `(30)${qty}`,
      lotOrSerial ? `(10)${lotOrSerial}` : '',
    ].join(''),
  ];
}
