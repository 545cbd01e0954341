import {getLotId} from '@aisleworks/domain/common/codes.js';
import {sumDecimals} from '@aisleworks/domain/common/decimal.js';
import {summarizeBalances} from '@aisleworks/domain/ledger/balanceSummaries.js';
import {uniqBy} from 'es-toolkit';
import {formatQtyWithUnit} from '../../../utils/format.js';

const permission = 'lookup';

/** The replica has a shipped serial only in its order. */
function listLots(state) {
  const shippedLots = state
    .list('salesOrders')
    .flatMap(order => order.pickedStock)
    .filter(stock => stock.lotOrSerial && !state.get('lots', getLotId(stock)))
    .map(stock => ({...stock, id: getLotId(stock)}));
  return state.list('lots').concat(uniqBy(shippedLots, lot => lot.id));
}

const getLotItem = (lot, state) => lot.item ?? state.get('items', lot.itemId);

export default [
  {
    kind: 'items',
    position: 10,
    icon: 'cube-outline',
    permission,
    listTexts: item => [
      item.sku,
      item.name,
      item.barcode,
      item.supplierCode,
      ...item.barcodes.map(entry => entry.barcode),
    ],
    describeRecord: (item, {state}) => ({
      title: item.name,
      detail: item.sku,
      figure: formatQtyWithUnit(
        sumDecimals(summarizeBalances(state, 'itemId', item.id)),
        item.uom,
      ),
    }),
    getRoute: ({id}) => ['Item', {id}],
  },
  {
    kind: 'bins',
    position: 80,
    icon: 'map-marker-outline',
    permission,
    listTexts: bin => [bin.code, bin.barcode],
    describeRecord: (bin, {t}) => ({
      title: bin.code,
      detail: t(`binKinds.${bin.kind}`),
    }),
    getRoute: ({id}) => ['Bin', {id}],
  },
  {
    kind: 'lots',
    position: 90,
    icon: 'tag-outline',
    permission,
    listRecords: listLots,
    listTexts: lot => [lot.lotOrSerial],
    describeRecord(lot, {state}) {
      const {name, tracking} = getLotItem(lot, state);
      return {
        title: lot.lotOrSerial,
        detail: name,
        status: tracking === 'serial' ? 'serial' : 'lot',
      };
    },
    getRoute: (lot, {state, getScanRoute}) =>
      getScanRoute({
        kind: 'item',
        item: getLotItem(lot, state),
        lotOrSerial: lot.lotOrSerial,
      }),
  },
];
