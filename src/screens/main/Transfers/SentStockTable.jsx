import {getSentStockKey} from '@aisleworks/domain/features/transfers/transferOrders.js';
import {getStockRestriction} from '@aisleworks/domain/ledger/availability.js';
import {keyBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import RestrictionBadge from '../../../components/base/RestrictionBadge.jsx';
import RecordTable from '../../../components/lists/RecordTable.jsx';
import useRouteBuilder from '../../../hooks/session/useRouteBuilder.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

/** The sent stock of which the order's lines do not tell everything: lots, serials, pallets, returns and write-offs. */
export default function SentStockTable({order}) {
  const {t} = useTranslation('transfers');
  const {state, today} = useWarehouse();
  const buildRoute = useRouteBuilder();
  const linesByItemId = keyBy(order.lines, line => line.itemId);
  const rows = order.sentStock
    .filter(
      stock =>
        stock.lotOrSerial ||
        stock.palletCode ||
        stock.qtyReturned ||
        stock.qtyWrittenOff,
    )
    .map(stock => ({
      ...stock,
      sku: linesByItemId[stock.itemId].sku,
      status: getStockRestriction(state, stock, today),
    }));
  const columns = [
    {name: 'sku', type: 'code'},
    {name: 'lotOrSerial'},
    {name: 'palletCode', label: t('palletColumn')},
    {name: 'status', render: ({status}) => <RestrictionBadge code={status} />},
    ...[
      'qtySent',
      'qtyInTransit',
      'qtyReceived',
      'qtyReturned',
      'qtyWrittenOff',
    ].map(name => ({name, label: t(`quantities.${name}`), type: 'number'})),
  ];
  return (
    rows.length > 0 && (
      <RecordTable
        title={t('sentStock')}
        records={rows}
        columns={columns.filter(({name}) => rows.some(row => row[name]))}
        getKey={getSentStockKey}
        getRoute={({itemId, lotOrSerial}) =>
          lotOrSerial && buildRoute('Trace', {itemId, lotOrSerial})
        }
      />
    )
  );
}
