import {MAX_LINE_COUNT} from '@aisleworks/domain/common/limits.js';
import {hasOtherWarehouses} from '@aisleworks/domain/features/company/featureUsage.js';
import {useTranslation} from 'react-i18next';
import AppDialog from '../../../components/base/AppDialog.jsx';
import AppText from '../../../components/base/AppText.jsx';
import CollapsedLines from '../../../components/base/CollapsedLines.jsx';
import KeyValueRow from '../../../components/base/KeyValueRow.jsx';
import SelectionDialogButton from '../../../components/lists/SelectionDialogButton.jsx';
import useWarehouse from '../../../hooks/session/useWarehouse.js';
import TransferButton, {describeSuggestedTransfer} from './TransferButton.jsx';

/** Shows which of the selected rows another warehouse can cover, and orders those transfers. */
export default function TransferSelectionButton({selection}) {
  const {t} = useTranslation('planning');
  const {state} = useWarehouse();

  function renderDialog(selectedRows, onClose) {
    const rows = selectedRows.filter(row => row.suggestedTransfer);
    return (
      <AppDialog
        title={t('transfer.title')}
        onClose={onClose}
        actions={
          rows.length > 0 && (
            <TransferButton
              variant="primary"
              label={t('transfer.create')}
              itemIds={rows.map(row => row.itemId)}
              onOrdered={selection.clearSelection}
            />
          )
        }>
        <AppText>
          {t(rows.length > 0 ? 'transfer.message' : 'transfer.none')}
        </AppText>
        <CollapsedLines
          lines={rows}
          renderLine={row => (
            <KeyValueRow
              label={row.name}
              value={describeSuggestedTransfer(t, row)}
            />
          )}
        />
      </AppDialog>
    );
  }

  return (
    hasOtherWarehouses(state) && (
      <SelectionDialogButton
        selection={selection}
        maxCount={MAX_LINE_COUNT}
        icon="home-switch-outline"
        label={t('transfer.create')}
        renderDialog={renderDialog}
      />
    )
  );
}
