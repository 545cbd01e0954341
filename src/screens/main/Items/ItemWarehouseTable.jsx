import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../../components/base/AppText.jsx';
import RecordTable from '../../../components/lists/RecordTable.jsx';
import useResource from '../../../hooks/records/useResource.js';
import useSession from '../../../hooks/session/useSession.js';
import ReorderRuleDialog from './ReorderRuleDialog.jsx';

const QTY_FIELDS = [
  'onHand',
  'reservedQty',
  'availableQty',
  'incomingQty',
  'inTransitQty',
];

/** An item's quantities in every warehouse of a company that has several. A manager sets the levels of a row. */
export default function ItemWarehouseTable({item}) {
  const {t} = useTranslation('items', {keyPrefix: 'warehouses'});
  const {isPermitted, isOnline} = useSession();
  const {data: page} = useResource(
    isPermitted('viewAllWarehouses') && `/items/${item.id}/warehouses`,
  );
  const [editedRow, setEditedRow] = useState(null);
  const isEditable = isPermitted('manage') && isOnline && !item.deleted;
  return (
    page?.data.length > 1 && (
      <>
        <RecordTable
          title={t('title')}
          records={page.data}
          columns={[
            {name: 'warehouseName', isBold: true},
            ...QTY_FIELDS.map(name => ({name, label: t(name), type: 'number'})),
            ...['reorderPoint', 'maxQty'].map(name => ({
              name,
              type: 'number',
              width: 110,
              permission: 'manage',
            })),
          ]}
          getKey={row => row.warehouseId}
          onRowPress={isEditable ? setEditedRow : undefined}
          footer={
            isEditable && <AppText variant="caption">{t('editHint')}</AppText>
          }
        />
        {editedRow?.itemId === item.id && (
          <ReorderRuleDialog
            item={item}
            row={editedRow}
            onClose={() => setEditedRow(null)}
          />
        )}
      </>
    )
  );
}
