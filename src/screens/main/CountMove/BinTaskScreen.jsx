import {
  isLastScannedStock,
  listBinRows,
} from '@aisleworks/domain/tasks/binTasks.js';
import {isEqual} from 'es-toolkit';
import {memo, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/AppButton.jsx';
import ButtonRow from '../../../components/ButtonRow.jsx';
import Card from '../../../components/Card.jsx';
import QuantityStrip from '../../../components/QuantityStrip.jsx';
import BinChoiceDialog from '../../../components/scan/BinChoiceDialog.jsx';
import ClearDraftButton from '../../../components/scan/ClearDraftButton.jsx';
import DraftQuantityDialog from '../../../components/scan/DraftQuantityDialog.jsx';
import ItemChoiceDialog from '../../../components/scan/ItemChoiceDialog.jsx';
import ScanList from '../../../components/scan/ScanList.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import Screen from '../../../components/Screen.jsx';
import useStableCallback from '../../../hooks/useStableCallback.js';
import {describeLot} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';

export const BIN_TASK_ICONS = {
  Move: 'swap-horizontal',
  Count: 'clipboard-list-outline',
  AddStock: 'plus-box-outline',
  RemoveStock: 'minus-box-outline',
};

const BinRowCard = memo(
  ({row, binId, values, isHighlighted, onEdit}) => (
    <Card
      title={row.item.name}
      subtitle={joinDetails(row.item.sku, describeLot(row.item, row))}
      isHighlighted={isHighlighted}
      onPress={() => onEdit(row, binId)}>
      <QuantityStrip values={values} />
    </Card>
  ),
  isEqual,
);

/**
 * The frame of the tasks that start with a bin scan. `screenName` selects its texts, and
 * `getValues(row)` returns the quantity strip of a `listBinRows` row. `acceptsOtherItems` allows
 * stock that the bin does not hold. `dialogProps` go to the quantity dialog.
 */
export default function BinTaskScreen({
  screenName,
  scan,
  initialBinId,
  prompt,
  getValues,
  acceptsOtherItems,
  dialogProps,
  header,
  footer,
}) {
  const {t} = useTranslation('countMove');
  const [editedRow, setEditedRow] = useState(null);
  const [openChoice, setOpenChoice] = useState(null);
  const closeChoice = () => setOpenChoice(null);
  const {state, draft} = scan.context;
  const bin = state.get('bins', draft.binId);
  const chooseBin = useStableCallback(binId => {
    const chosenBin = state.get('bins', binId);
    if (chosenBin) {
      scan.applyResolution({kind: 'bin', bin: chosenBin});
    }
  });

  // The previous bin's rows are still shown directly after a bin scan.
  const editRow = useStableCallback((row, binId) => {
    if (binId === scan.getContext().draft.binId) {
      setEditedRow(row);
    }
  });

  const hadScansRef = useRef(draft.lines.length > 0);
  useEffect(() => {
    if (initialBinId && !hadScansRef.current) {
      chooseBin(initialBinId);
    }
  }, [initialBinId, chooseBin]);

  const noBinState = {
    icon: BIN_TASK_ICONS[screenName],
    title: t(`${screenName}.scanBin`),
    action: {label: t('scan:chooseBin'), onPress: () => setOpenChoice('bin')},
  };
  return (
    <Screen
      hasList
      worksOffline
      title={t(`${screenName}.title`)}
      subtitle={bin?.code}
      toolbar={
        <ScanPanel
          scan={scan}
          prompt={bin ? (prompt ?? t('scan:scanItem')) : t('scanBin')}
        />
      }
      footer={bin && footer}>
      <ScanList
        outcome={scan.outcome}
        resetKey={draft.binId}
        listRecords={() => listBinRows(scan.context)}
        hasTallRows
        getKey={row => row.key}
        renderHeader={() => header}
        renderRecord={row => (
          <BinRowCard
            row={row}
            binId={draft.binId}
            values={getValues(row)}
            isHighlighted={Boolean(row.line) && isLastScannedStock(draft, row)}
            onEdit={editRow}
          />
        )}
        empty={
          bin
            ? {icon: 'tray', title: t('emptyBin', {code: bin.code})}
            : noBinState
        }
        footer={
          <ButtonRow>
            {bin && acceptsOtherItems && (
              <AppButton
                isCompact
                variant="text"
                icon="plus"
                label={t('scan:chooseItem')}
                onPress={() => setOpenChoice('item')}
              />
            )}
            <ClearDraftButton scan={scan} />
          </ButtonRow>
        }
      />
      {openChoice === 'bin' && (
        <BinChoiceDialog
          onChoose={({id}) => chooseBin(id)}
          onClose={closeChoice}
        />
      )}
      {openChoice === 'item' && (
        <ItemChoiceDialog
          onChoose={item => setEditedRow({item})}
          onClose={closeChoice}
        />
      )}
      {editedRow && (
        <DraftQuantityDialog
          scan={scan}
          item={editedRow.item}
          line={editedRow.line}
          stock={{
            lotOrSerial: editedRow.lotOrSerial,
            qty: screenName === 'Move' ? editedRow.binQty : null,
          }}
          asksExpiry={acceptsOtherItems && !editedRow.binQty}
          onClose={() => setEditedRow(null)}
          {...dialogProps}
        />
      )}
    </Screen>
  );
}
