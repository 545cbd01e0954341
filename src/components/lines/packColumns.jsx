import {formatPackName} from '@aisleworks/domain/common/packs.js';
import {getEnteredQtyField} from '@aisleworks/domain/features/pricing/editedLines.js';
import {getEnteredPriceField} from '@aisleworks/domain/features/pricing/linePrices.js';
import {negate} from 'es-toolkit';
import i18n from '../../locales/i18n.js';
import {
  createPriceColumn,
  createQtyColumn,
  UNIT_COLUMN,
} from './lineColumns.jsx';
import PackCell from './PackCell.jsx';

// The columns (lineColumns.jsx) of lines with `fieldNames`, which are typed in the line's pack.

const hasPacks = ({lines}, state) =>
  lines.some(
    line => line.packName || state.get('items', line.itemId)?.packs.length > 0,
  );

export function listPackQtyColumns(fieldNames) {
  return [
    createQtyColumn(fieldNames.qty, {
      getField: line => getEnteredQtyField(line, fieldNames),
    }),
    {...UNIT_COLUMN, isVisible: negate(hasPacks)},
    {
      name: 'packName',
      labelKey: UNIT_COLUMN.labelKey,
      width: 170,
      isVisible: hasPacks,
      render: line => <PackCell line={line} fieldNames={fieldNames} />,
    },
  ];
}

export function createPackPriceColumn(fieldNames, overrides) {
  return createPriceColumn(fieldNames.unitPrice, {
    getField: line => getEnteredPriceField(line, fieldNames),
    getCardLabel: ({packName}) =>
      packName &&
      i18n.t(`pricing:packs.${fieldNames.packPrice}`, {
        pack: formatPackName(packName),
      }),
    ...overrides,
  });
}
