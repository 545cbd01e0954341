import {multiplyDecimals} from '@aisleworks/domain/common/decimal.js';
import {MAX_LINE_COUNT} from '@aisleworks/domain/common/limits.js';
import {parsePastedRows} from '@aisleworks/domain/features/items/pastedRows.js';
import {useTranslation} from 'react-i18next';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {formatQty} from '../../utils/format.js';
import {showErrorToast} from '../../utils/toasts.js';
import useItemMatcher from './useItemMatcher.js';

/** Returns `pasteRows(text)`, which appends a line for each row and shows the first one with an unknown code. */
export default function usePastedRows(
  {itemField, qtyField, columns: allColumns, maxLineCount = MAX_LINE_COUNT},
  editor,
) {
  const {t} = useTranslation();
  const {currency} = useWarehouse().company;
  const {findByCode} = useItemMatcher();
  const columns = allColumns.filter(column => column.headings);

  function findMatch(code) {
    const match = findByCode(code);
    return match?.isLotMatch ? null : match;
  }

  function buildEntry({code, cells}) {
    const match = findMatch(code);
    const values = {
      [qtyField]: qtyField in cells ? null : 1,
      ...Object.fromEntries(
        columns
          .filter(({name}) => cells[name])
          .map(({name, input}) => [
            name,
            input.parse(cells[name], {name, currency}),
          ]),
      ),
    };
    if (match && match.qty !== 1 && Number.isFinite(values[qtyField])) {
      values[qtyField] = multiplyDecimals(values[qtyField], match.qty);
    }
    return {item: match?.item, code, values};
  }

  return text => {
    const rows = parsePastedRows(text, {columns, isKnownCode: findMatch});
    if (editor.lines.length + rows.length > maxLineCount) {
      showErrorToast({
        message: t('lines.tooManyRows', {maxCount: formatQty(maxLineCount)}),
      });
      return;
    }
    const entries = rows.map(buildEntry);
    const firstIndex = editor.addLines(entries);
    const unknownOffset = entries.findIndex(({item}) => !item);
    editor.showLine(
      unknownOffset < 0
        ? {index: firstIndex + entries.length - 1}
        : {index: firstIndex + unknownOffset, field: itemField},
    );
  };
}
