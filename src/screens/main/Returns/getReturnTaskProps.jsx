import {listReturnRows} from '@aisleworks/domain/features/returns/returnTasks.js';
import {getStockRestriction} from '@aisleworks/domain/ledger/availability.js';
import StockRowCard from '../../../components/scan/StockRowCard.jsx';

function buildEditor(task, {item, line, stock, maxQty}, {draft}) {
  const destination = !task.scansSourceBin && {toBinId: draft.binId};
  return line
    ? {item, line}
    : {
        item,
        line: {...stock, ...destination, qty: maxQty},
        onRemove: undefined,
      };
}

/**
 * Returns the ScanTaskScreen props of the tasks in domain/features/returns/returnTasks.js. `name` selects
 * the texts of the `returns` namespace `t`. `getQuantities(row)` and `describeBin(row)` fill each card.
 */
export default function getReturnTaskProps(
  t,
  scan,
  {name, icon, getQuantities, describeBin},
) {
  const {state, today} = scan.context;
  const bin = state.get('bins', scan.draft.binId);
  return {
    scan,
    title: t(`${name}.title`),
    prompt: t(`${name}.${bin ? 'scanItemWithBin' : 'scanItem'}`, {
      code: bin?.code,
    }),
    listRows: context => listReturnRows(scan.task, context),
    hasTallRows: true,
    renderRow: (row, pressRow) => (
      <StockRowCard
        rowKey={row.key}
        item={row.item}
        stock={{...row.stock, otherSerialCount: row.otherSerialCount}}
        detail={describeBin(row)}
        restrictionCode={getStockRestriction(state, row.stock, today)}
        values={Object.entries(getQuantities(row)).map(([key, qty]) => [
          t(`quantities.${key}`),
          qty,
        ])}
        isHighlighted={Boolean(row.line)}
        onPress={row.line || row.maxQty > 0 ? pressRow : undefined}
      />
    ),
    onRowPress: (row, context) => buildEditor(scan.task, row, context),
    empty: {icon, title: t(`${name}.empty`), message: t(`${name}.emptyHint`)},
  };
}
