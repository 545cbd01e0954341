import {formatLineQty} from '@aisleworks/domain/common/packs.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import QuantityStrip from '../../../components/base/QuantityStrip.jsx';
import SearchField from '../../../components/base/SearchField.jsx';
import {LINE_ITEM_COLUMNS} from '../../../components/pages/itemColumns.js';
import PageLines from '../../../components/pages/PageLines.jsx';
import RecordPage from '../../../components/pages/RecordPage.jsx';
import {createRecordScreen} from '../../../components/records/createRecordScreen.jsx';
import usePagedList from '../../../hooks/records/usePagedList.js';
import useLayout from '../../../hooks/session/useLayout.js';
import {usePriceFormatter} from '../../../hooks/session/useMoneyFormatter.js';
import {describePallet} from '../../../utils/describeStock.js';
import {formatTimestamp, joinDetails} from '../../../utils/format.js';
import CorrectReceiptDialog from './CorrectReceiptDialog.jsx';
import {describeReceiptCost} from './describeReceiptCost.js';

function ReceiptLineList({order}) {
  const {t} = useTranslation('receive', {keyPrefix: 'corrections'});
  const {t: translateField} = useTranslation('common', {keyPrefix: 'fields'});
  const {isWide} = useLayout();
  const formatPrice = usePriceFormatter();
  const [search, setSearch] = useState('');
  const [editedLine, setEditedLine] = useState(null);
  const query = usePagedList(`/purchase-orders/${order.id}/receipt-lines`, {
    search,
  });
  const hasValues = field => query.data?.some(line => line[field]);

  const renderBadge = line =>
    line.isCorrected && <Badge icon="pencil-outline" label={t('corrected')} />;
  const renderButton = line => (
    <AppButton
      isCompact
      variant={isWide ? 'text' : 'outline'}
      label={t('correct')}
      onPress={() => setEditedLine(line)}
    />
  );
  const renderLine = line => (
    <Card
      title={line.itemName}
      subtitle={joinDetails(
        line.sku,
        line.lotOrSerial,
        describePallet(line.palletCode),
        formatTimestamp(line.occurredAt),
      )}
      trailing={renderBadge(line)}
      actions={renderButton(line)}>
      <QuantityStrip
        values={[
          [translateField('qty'), formatLineQty(line.qty, line)],
          [
            describeReceiptCost(line).label,
            formatPrice(line.packCost ?? line.unitCost),
          ],
        ]}
      />
    </Card>
  );

  // The dialog is outside the page, whose content remounts when a tablet is rotated.
  return (
    <>
      <RecordPage
        title={t('title')}
        subtitle={joinDetails(order.number, order.supplierName)}>
        <PageLines
          title={translateField('qtyReceived')}
          query={query}
          header={
            <SearchField
              label={t('search')}
              value={search}
              onChange={setSearch}
            />
          }
          columns={[
            {name: 'occurredAt', type: 'timestamp'},
            ...LINE_ITEM_COLUMNS,
            hasValues('lotOrSerial') && {name: 'lotOrSerial', width: 110},
            hasValues('palletCode') && {name: 'palletCode', width: 170},
            {name: 'qty', type: 'number'},
            {name: 'unitCost', type: 'price', width: 90},
            hasValues('packName') && {
              name: 'packCost',
              label: t('packCost'),
              type: 'price',
              width: 90,
            },
            hasValues('isCorrected') && {
              name: 'status',
              width: 120,
              minWidth: 120,
              render: renderBadge,
            },
            {
              name: 'correction',
              label: t('column'),
              width: 100,
              minWidth: 100,
              isNumeric: true,
              render: renderButton,
            },
          ]}
          renderRecord={renderLine}
          empty={{
            icon: 'truck-delivery-outline',
            title: t(search ? 'noMatches' : 'empty'),
          }}
        />
      </RecordPage>
      {editedLine && (
        <CorrectReceiptDialog
          line={editedLine}
          warehouseId={order.warehouseId}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}

export default createRecordScreen(
  {titleKey: 'receive:corrections.title', url: '/purchase-orders'},
  order => <ReceiptLineList order={order} />,
);
