import {addDecimals} from '@aisleworks/domain/common/decimal.js';
import {listLinePromises} from '@aisleworks/domain/features/reservations/promises.js';
import {sumQtyBy} from '@aisleworks/domain/ledger/lines.js';
import {compact, keyBy, uniq, zipObject} from 'es-toolkit';
import {useFormikContext} from 'formik';
import {createContext, useMemo, useState} from 'react';
import useDebouncedValue from '../../hooks/records/useDebouncedValue.js';
import useResource from '../../hooks/records/useResource.js';
import usePollingInterval from '../../hooks/session/usePollingInterval.js';
import useWarehouse from '../../hooks/session/useWarehouse.js';

/** Has `outlooksByItemId`, the records of GET /availability, and `promisesByLineId`, from `listLinePromises`. */
export const OutlookContext = createContext(null);

/** Returns the outlooks of `itemIds`, and of the items that were requested before. */
function useOutlooks(itemIds, params) {
  const idList = useDebouncedValue(uniq(compact(itemIds)).sort().join());
  const {data: page} = useResource(idList && '/availability', {
    params: {itemIds: idList, ...params},
    pollingInterval: usePollingInterval(true),
  });
  const [loaded, setLoaded] = useState({outlooksByItemId: {}});
  if (page && page !== loaded.page) {
    setLoaded({
      page,
      outlooksByItemId: {
        ...loaded.outlooksByItemId,
        ...keyBy(page.data, outlook => outlook.itemId),
      },
    });
  }
  return loaded.outlooksByItemId;
}

/** Loads the stock of `itemIds`, which are on screen, and shares it among all the form's lines of those items. */
export default function OutlookProvider({
  declaration: {itemField, qtyField, listField, reservesStock},
  itemIds,
  children,
}) {
  const {today} = useWarehouse();
  const {
    id,
    warehouseId,
    [listField]: lines,
    pickedStock,
  } = useFormikContext().values;
  const outlooksByItemId = useOutlooks(itemIds, {
    warehouseId,
    orderId: reservesStock ? id : undefined,
  });

  const value = useMemo(() => {
    const pickedQtyByItemId = sumQtyBy(
      pickedStock ?? [],
      stock => stock.itemId,
    );
    const demands = lines
      .map(line => ({
        id: line.id,
        itemId: line[itemField],
        qty: line[qtyField],
      }))
      .filter(
        ({itemId, qty}) =>
          outlooksByItemId[itemId] && Number.isFinite(qty) && qty > 0,
      );
    function getOutlook(itemId) {
      const {qtyNow, supply} = outlooksByItemId[itemId];
      return {
        supply,
        qtyNow: addDecimals(qtyNow, pickedQtyByItemId.get(itemId) ?? 0),
      };
    }
    return {
      outlooksByItemId,
      promisesByLineId: zipObject(
        demands.map(demand => demand.id),
        listLinePromises(demands, getOutlook, today),
      ),
    };
  }, [lines, pickedStock, outlooksByItemId, itemField, qtyField, today]);

  return <OutlookContext value={value}>{children}</OutlookContext>;
}
