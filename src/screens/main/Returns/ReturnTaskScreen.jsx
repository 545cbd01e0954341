import {listReturnRows} from '@aisleworks/domain/returns/returnTasks.js';
import {isEqual} from 'es-toolkit';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../../components/Card.jsx';
import ClearDraftButton from '../../../components/scan/ClearDraftButton.jsx';
import DraftQuantityDialog from '../../../components/scan/DraftQuantityDialog.jsx';
import ScanList from '../../../components/scan/ScanList.jsx';
import ScanPanel from '../../../components/scan/ScanPanel.jsx';
import Screen from '../../../components/Screen.jsx';
import {describeLot} from '../../../utils/describeStock.js';
import {joinDetails} from '../../../utils/format.js';
import ReturnQuantities from './ReturnQuantities.jsx';

const ReturnRowCard = memo(({row, binText, quantities, onEdit}) => {
  const {item, stock, line, maxQty} = row;
  return (
    <Card
      title={item.name}
      subtitle={joinDetails(item.sku, describeLot(item, stock), binText)}
      isHighlighted={Boolean(line)}
      onPress={line || maxQty > 0 ? () => onEdit(row) : undefined}>
      <ReturnQuantities quantities={quantities} />
    </Card>
  );
}, isEqual);

/**
 * The frame of the tasks in domain/returns/returnTasks.js. `name` selects its texts.
 * `getQuantities(row)` and `describeBin(row)` fill each card.
 */
export default function ReturnTaskScreen({
  name,
  icon,
  scan,
  getQuantities,
  describeBin,
  header,
  ...screenProps
}) {
  const {t} = useTranslation('returns');
  const [editedRow, setEditedRow] = useState(null);
  const bin = scan.context.state.get('bins', scan.draft.binId);

  return (
    <Screen
      hasList
      worksOffline
      title={t(`${name}.title`)}
      toolbar={
        <ScanPanel
          scan={scan}
          prompt={t(`${name}.${bin ? 'scanItemWithBin' : 'scanItem'}`, {
            code: bin?.code,
          })}
        />
      }
      {...screenProps}>
      <ScanList
        outcome={scan.outcome}
        listRecords={() => listReturnRows(scan.task, scan.context)}
        hasTallRows
        getKey={row => row.key}
        renderRecord={row => (
          <ReturnRowCard
            row={row}
            binText={describeBin(row)}
            quantities={getQuantities(row)}
            onEdit={setEditedRow}
          />
        )}
        renderHeader={() => header}
        empty={{
          icon,
          title: t(`${name}.empty`),
          message: t(`${name}.emptyHint`),
        }}
        footer={<ClearDraftButton scan={scan} />}
      />
      {editedRow && (
        <DraftQuantityDialog
          scan={scan}
          item={editedRow.item}
          line={editedRow.line ?? {...editedRow.stock, qty: editedRow.maxQty}}
          {...(!editedRow.line && {onRemove: undefined})}
          onClose={() => setEditedRow(null)}
        />
      )}
    </Screen>
  );
}
