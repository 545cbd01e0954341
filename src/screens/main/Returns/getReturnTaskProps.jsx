import {listReturnRows} from '@aisleworks/domain/features/returns/returnTasks.js';
import StockRowCard from '../../../components/scan/StockRowCard.jsx';

function buildEditor({item, line, stock, maxQty}) {
  return line
    ? {item, line}
    : {item, line: {...stock, qty: maxQty}, onRemove: undefined};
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
  const bin = scan.context.state.get('bins', scan.draft.binId);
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
        stock={row.stock}
        detail={describeBin(row)}
        values={Object.entries(getQuantities(row)).map(([key, qty]) => [
          t(`quantities.${key}`),
          qty,
        ])}
        isHighlighted={Boolean(row.line)}
        onPress={row.line || row.maxQty > 0 ? pressRow : undefined}
      />
    ),
    onRowPress: buildEditor,
    empty: {icon, title: t(`${name}.empty`), message: t(`${name}.emptyHint`)},
  };
}
