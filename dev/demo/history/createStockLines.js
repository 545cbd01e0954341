import {range} from 'es-toolkit';

/**
 * Returns functions that turn `[[sku, qty]]` into transaction lines, and record them in `pastMovements`. Outbound
 * lines take the lots and serials of earlier inbound ones, oldest first, and so leave the opening stock alone.
 */
export function createStockLines({items, pastMovements}) {
  const layersBySku = {};
  let codeCount = 100;
  const recordMovement = (sku, qty) =>
    pastMovements.push({sku, qty, time: new Date().toISOString()});

  function createLayers(sku, qty) {
    const {tracking} = items[sku];
    return tracking === 'serial'
      ? range(qty).map(() => ({
          lotOrSerial: `${sku}-0${(codeCount += 1)}`,
          qty: 1,
        }))
      : [
          {
            lotOrSerial: tracking === 'lot' ? `L1${(codeCount += 1)}` : null,
            qty,
          },
        ];
  }

  return {
    listInboundLines: quantities =>
      quantities.flatMap(([sku, qty]) => {
        const layers = createLayers(sku, qty);
        (layersBySku[sku] ??= []).push(...layers);
        recordMovement(sku, qty);
        return layers.map(layer => ({
          ...layer,
          itemId: items[sku].id,
          toBinId: items[sku].binId,
        }));
      }),

    listOutboundLines: quantities =>
      quantities.flatMap(([sku, totalQty]) => {
        recordMovement(sku, -totalQty);
        let remainingQty = totalQty;
        return layersBySku[sku]
          .map(layer => {
            const qty = Math.min(layer.qty, remainingQty);
            layer.qty -= qty;
            remainingQty -= qty;
            return {
              ...layer,
              qty,
              itemId: items[sku].id,
              fromBinId: items[sku].binId,
            };
          })
          .filter(line => line.qty > 0);
      }),
  };
}
