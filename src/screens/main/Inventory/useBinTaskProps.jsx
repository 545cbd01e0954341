import {listBinRows} from '@aisleworks/domain/features/inventory/binRows.js';
import {getStockRestriction} from '@aisleworks/domain/ledger/availability.js';
import {isLastScannedStock} from '@aisleworks/domain/scanning/draft.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import BinChoiceDialog from '../../../components/scan/BinChoiceDialog.jsx';
import ItemChoiceDialog from '../../../components/scan/ItemChoiceDialog.jsx';
import StockRowCard from '../../../components/scan/StockRowCard.jsx';
import {describePallet} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';
import RequestedBinDialog from './RequestedBinDialog.jsx';

export const BIN_TASK_ICONS = {
  Move: 'swap-horizontal',
  Count: 'clipboard-list-outline',
  AddStock: 'plus-box-outline',
  RemoveStock: 'minus-box-outline',
};

/**
 * Returns the ScanTaskScreen props of the tasks that start with a bin scan. `screenName` selects the
 * texts, and `getValues(row)` returns the quantity strip of a `listBinRows` row. `acceptsOtherItems`
 * allows stock that the bin does not hold. `editorProps` go to the quantity dialog.
 * `describeRow(row)` is optional, and extends a row's subtitle.
 */
export default function useBinTaskProps(
  scan,
  {screenName, getValues, describeRow, acceptsOtherItems, editorProps, footer},
) {
  const {t} = useTranslation('inventory');
  const [openChoice, setOpenChoice] = useState(null);
  const closeChoice = () => setOpenChoice(null);
  const {state, draft, today} = scan.context;
  const bin = state.get('bins', draft.binId);

  const buildEditor = ({item, line, lotOrSerial, binQty}) => ({
    item,
    line,
    stock: {lotOrSerial, qty: screenName === 'Move' ? binQty : null},
    asksExpiry: acceptsOtherItems && !binQty,
    ...editorProps,
  });

  return {
    scan,
    title: t(`${screenName}.title`),
    subtitle: joinDetails(bin?.code, describePallet(draft.palletCode)),
    prompt: t(bin ? 'scan:scanItem' : 'scanBin'),
    listKey: draft.binId,
    listRows: listBinRows,
    hasTallRows: true,
    renderRow: (row, pressRow) => (
      <StockRowCard
        rowKey={row.key}
        item={row.item}
        stock={row}
        detail={describeRow?.(row)}
        restrictionCode={getStockRestriction(state, row, today)}
        values={getValues(row)}
        isHighlighted={Boolean(row.line) && isLastScannedStock(draft, row)}
        onPress={pressRow}
      />
    ),
    onRowPress: buildEditor,
    empty: bin
      ? {icon: 'tray', title: t('emptyBin', {code: bin.code})}
      : {
          icon: BIN_TASK_ICONS[screenName],
          title: t(`${screenName}.scanBin`),
          action: {
            label: t('scan:chooseBin'),
            onPress: () => setOpenChoice('bin'),
          },
        },
    actions: bin && acceptsOtherItems && (
      <AppButton
        isCompact
        variant="text"
        icon="plus"
        label={t('scan:chooseItem')}
        onPress={() => setOpenChoice('item')}
      />
    ),
    footer: bin && footer,
    children: (
      <>
        <RequestedBinDialog scan={scan} />
        {openChoice === 'bin' && (
          <BinChoiceDialog
            onChoose={chosenBin =>
              scan.applyResolution({kind: 'bin', bin: chosenBin})
            }
            onClose={closeChoice}
          />
        )}
        {openChoice === 'item' && (
          <ItemChoiceDialog
            onChoose={item => scan.setEditor(buildEditor({item}))}
            onClose={closeChoice}
          />
        )}
      </>
    ),
  };
}
